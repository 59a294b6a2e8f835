import { Exact, isZero, lossValue, moneyProblem, type Unit } from './amounts';
import { formatPlain, trimZeros } from './formatting';
import type { Language } from './languages';
import { readMoney, readQuantity, type Reading } from './typedNumbers';

/** A loss's two numbers as they stand in a form. */
export interface TypedAmounts {
  quantity: string;
  /** Null while the value follows quantity × cost. */
  value: string | null;
}

export const BACKSPACE = 'backspace';
/** Longer than the largest amount with its separators. */
export const MAX_AMOUNT_LENGTH = 20;

export function typedQuantity(quantity: string, language: Language): string {
  return formatPlain(trimZeros(quantity), language);
}

/** Quantity × cost. Null while there is no quantity, or when the item has no cost. */
export function followedValue(quantity: string, unitCost: string): string | null {
  const reading = readQuantity(quantity);
  return reading.ok && !isZero(unitCost) ? lossValue(reading.amount, unitCost) : null;
}

/** The value that would be saved. Null while it only waits for a quantity. */
export function readValue(
  { quantity, value }: TypedAmounts,
  unitCost: string,
  language: Language,
): Reading | null {
  if (value !== null) return readMoney(value, language);
  if (isZero(unitCost)) return { ok: false, problem: 'value_needed' };
  const amount = followedValue(quantity, unitCost);
  if (amount === null) return null;
  const problem = moneyProblem(amount);
  return problem ? { ok: false, problem } : { ok: true, amount };
}

/** A saved loss back in a form. A value that was edited stays edited. */
export function amountsToEdit(
  { quantity, unitCost, value }: { quantity: string; unitCost: string; value: string },
  language: Language,
): TypedAmounts {
  const follows = !isZero(unitCost) && lossValue(quantity, unitCost) === value;
  return {
    quantity: typedQuantity(quantity, language),
    value: follows ? null : formatPlain(value, language),
  };
}

/** The text after a keypad key: a digit, the decimal mark or `BACKSPACE`. */
export function afterKey(text: string, key: string): string {
  if (key === BACKSPACE) return text.slice(0, -1);
  if (text.length >= MAX_AMOUNT_LENGTH) return text;
  if (/\d/.test(key)) return text === '0' ? key : text + key;
  return /[.,]/.test(text) ? text : (text || '0') + key;
}

/**
 * The quantity after a scan, where `typed` is what already stands for the same item. A label's
 * weight is taken as it is, and each scan of a unit item counts one.
 */
export function quantityAfterScan(
  typed: string,
  scan: { unit: Unit; quantity: string | null },
  language: Language,
): string {
  if (scan.quantity) return typedQuantity(scan.quantity, language);
  if (scan.unit !== 'un') return typed;
  const before = readQuantity(typed);
  return typedQuantity(new Exact(before.ok ? before.amount : 0).plus(1).toFixed(), language);
}
