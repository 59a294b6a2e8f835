import { Refusal } from '@retail-loss/domain/errors';
import { barcodeKey, skuKey } from '@retail-loss/domain/itemCodes';
import {
  itemSchema,
  type Item,
  type ItemChange,
  type NewItem,
} from '@retail-loss/domain/schemas/item';
import { eq, inArray, ne, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isAnyOf } from '../db/batches';
import { inCompany, type Scope, type WriteScope } from '../db/scope';
import { found } from '../http/api';
import { requireEntries } from '../lists/queries';
import { itemBarcodes, items, type ItemRow } from './table';

function selectItems(scope: Scope, ...conditions: SQL[]): Promise<ItemRow[]> {
  return scope.tx
    .select()
    .from(items)
    .where(inCompany(scope, items, ...conditions));
}

export async function createItem(
  scope: WriteScope,
  { id = randomUUID(), ...fields }: NewItem,
): Promise<Item> {
  const [earlier] = await selectItems(scope, eq(items.id, id));
  if (earlier) return earlier;
  const blank = { sku: null, barcodes: [], salePrice: null, archived: false };
  return saveItem(scope, { ...blank, ...fields, id, companyId: scope.company.id });
}

export async function changeItem(scope: WriteScope, id: string, change: ItemChange): Promise<Item> {
  return saveItem(scope, { ...found(await selectItems(scope, eq(items.id, id))), ...change });
}

async function refuseTakenCodes(scope: Scope, item: ItemRow, keys: string[]): Promise<void> {
  const refuseTwin = async (
    code: 'duplicate_sku' | 'duplicate_barcode',
    same: SQL,
  ): Promise<void> => {
    const [twin] = await selectItems(scope, ne(items.id, item.id), same);
    if (twin) throw new Refusal(code, { details: { twin: itemSchema.parse(twin) } });
  };
  if (item.skuKey) await refuseTwin('duplicate_sku', eq(items.skuKey, item.skuKey));
  if (keys.length === 0) return;
  const holders = scope.tx
    .select({ id: itemBarcodes.itemId })
    .from(itemBarcodes)
    .where(inCompany(scope, itemBarcodes, isAnyOf(itemBarcodes.key, keys)));
  await refuseTwin('duplicate_barcode', inArray(items.id, holders));
}

async function saveItem(scope: WriteScope, fields: Item): Promise<Item> {
  const { tx } = scope;
  const barcodes = new Map(fields.barcodes.map((barcode) => [barcodeKey(barcode), barcode]));
  const keys = [...barcodes.keys()];
  const item: ItemRow = {
    ...fields,
    sku: fields.sku || null,
    skuKey: fields.sku ? skuKey(fields.sku) : null,
    barcodes: [...barcodes.values()],
    seq: scope.nextSeq(),
  };
  await requireEntries(scope, 'categories', [item.categoryId]);
  await refuseTakenCodes(scope, item, keys);

  const { companyId, id: itemId, ...set } = item;
  await tx
    .insert(items)
    .values(item)
    .onConflictDoUpdate({ target: [items.companyId, items.id], set });
  await tx
    .delete(itemBarcodes)
    .where(inCompany(scope, itemBarcodes, eq(itemBarcodes.itemId, itemId)));
  if (keys.length > 0) {
    await tx.insert(itemBarcodes).values(keys.map((key) => ({ companyId, key, itemId })));
  }
  return item;
}
