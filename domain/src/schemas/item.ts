import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, money, name, problem, stored, text, unit } from './fields';

export const itemSchema = z.object({
  id: stored.id,
  companyId: stored.id,
  name: z.string(),
  sku: z.string().nullable(),
  barcodes: z.array(z.string()),
  categoryId: stored.id,
  unit,
  /** "0.00" when the cost isn't known. */
  unitCost: stored.decimal,
  /** Only turns a scale's price label into a weight. */
  salePrice: stored.decimal.nullable(),
  archived: z.boolean(),
});
export type Item = z.infer<typeof itemSchema>;

const code = text.trim().max(LIMITS.codeLength, problem('code_long'));

const itemFields = z.object({
  name,
  categoryId: id,
  unit,
  unitCost: money,
  sku: code.nullable(),
  barcodes: z
    .array(code.min(1, problem('required')))
    .max(LIMITS.barcodesPerItem, problem('too_many_barcodes')),
  salePrice: money.nullable(),
});

/** With an `id` chosen by the caller, a retried request creates nothing twice. */
export const newItemSchema = itemFields
  .partial({ sku: true, barcodes: true, salePrice: true })
  .extend({ id: id.optional() });
export type NewItem = z.infer<typeof newItemSchema>;

export const itemChangeSchema = itemFields.extend({ archived: z.boolean() }).partial();
export type ItemChange = z.infer<typeof itemChangeSchema>;
