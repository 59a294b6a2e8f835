import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { bytes, quantity, time } from './columns';

/** The items that the shop loses most often. */
export const itemRanks = sqliteTable(
  'item_ranks',
  {
    id: text('id').primaryKey(),
    count: integer('count').notNull(),
    usualQuantity: quantity('usual_quantity').notNull(),
  },
  (table) => [index('item_ranks_by_count').on(table.count, table.id)],
);

/** What this user recorded lately, and under which reason and sector. */
export const habits = sqliteTable(
  'habits',
  {
    reasonId: text('reason_id').notNull(),
    sectorId: text('sector_id').notNull(),
    itemId: text('item_id').notNull(),
    count: integer('count').notNull(),
    lastAt: time('last_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reasonId, table.sectorId, table.itemId] }),
    index('habits_by_time').on(table.lastAt),
  ],
);

/** A trigger deletes these with their draft. */
export const draftPhotos = sqliteTable('draft_photos', {
  position: integer('position').primaryKey(),
  draftId: text('draft_id').notNull(),
  type: text('type').notNull(),
  bytes: bytes('bytes').notNull(),
});
