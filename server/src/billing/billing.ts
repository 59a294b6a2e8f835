import type { BillingStatus } from '@retail-loss/domain/schemas/billing';
import type { Plan } from '@retail-loss/domain/subscription';
import type { Scope, WriteScope } from '../db/scope';
import type { InvoiceRow } from './table';

/** What a payment provider has to offer. No call here can make a company active. */
export interface Billing {
  getStatus(scope: Scope): BillingStatus;
  /** Gives the invoice that has to be paid. */
  startPlan(scope: WriteScope, plan: Plan): Promise<InvoiceRow>;
  cancel(scope: WriteScope): Promise<BillingStatus>;
  withdrawCancellation(scope: WriteScope): Promise<BillingStatus>;
  /** Newest first. */
  listInvoices(scope: WriteScope): Promise<InvoiceRow[]>;
}
