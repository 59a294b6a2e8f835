import type { Unit } from '@retail-loss/domain/amounts';
import type { ListName } from '@retail-loss/domain/schemas/entry';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { money } from './columns';

/** Categories, reasons and sectors. */
export const entries = sqliteTable(
  'entries',
  {
    id: text('id').primaryKey(),
    companyId: text('company_id').notNull(),
    list: text('list').$type<ListName>().notNull(),
    name: text('name').notNull(),
    color: text('color').notNull(),
    sortOrder: integer('sort_order').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    mergedInto: text('merged_into'),
    sectorIds: text('sector_ids', { mode: 'json' }).$type<string[]>().notNull(),
    usualSectorId: text('usual_sector_id'),
    version: integer('version').notNull(),
  },
  (table) => [index('entries_in_order').on(table.list, table.sortOrder)],
);

export const items = sqliteTable('items', {
  id: text('id').primaryKey(),
  companyId: text('company_id').notNull(),
  name: text('name').notNull(),
  sku: text('sku'),
  barcodes: text('barcodes', { mode: 'json' }).$type<string[]>().notNull(),
  categoryId: text('category_id').notNull(),
  unit: text('unit').$type<Unit>().notNull(),
  unitCost: money('unit_cost').notNull(),
  salePrice: money('sale_price'),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
});
