import { DAY } from './durations';

export const SUBSCRIPTION_STATUSES = [
  'trial',
  'active',
  'past_due',
  'expired',
  'canceled',
] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const PLANS = ['monthly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export const TRIAL_LENGTH = 7 * DAY;
export const GRACE_LENGTH = 3 * DAY;

export interface SubscriptionDates {
  trialEndsAt: string;
  paidThrough: string | null;
  canceledAt: string | null;
}

/** When the trial or the paid time ends, whichever is later. */
export function coveredUntil({ trialEndsAt, paidThrough }: SubscriptionDates): number {
  return Math.max(Date.parse(trialEndsAt), Date.parse(paidThrough ?? trialEndsAt));
}

/** The moment from which the company is read-only. */
export function expiresAt(dates: SubscriptionDates): number {
  const canceledAt = dates.canceledAt ? Date.parse(dates.canceledAt) : Infinity;
  return Math.min(coveredUntil(dates), canceledAt) + GRACE_LENGTH;
}

export function isExpired(dates: SubscriptionDates, at: number): boolean {
  return at > expiresAt(dates);
}

export function subscriptionStatus(dates: SubscriptionDates, now: number): SubscriptionStatus {
  if (isExpired(dates, now)) return 'expired';
  if (dates.canceledAt) return 'canceled';
  if (now > coveredUntil(dates)) return 'past_due';
  return dates.paidThrough ? 'active' : 'trial';
}

/** Whole days, rounded up: one second after setup the trial still shows 7. */
export function daysUntil(moment: number, now: number): number {
  return Math.max(0, Math.ceil((moment - now) / DAY));
}
