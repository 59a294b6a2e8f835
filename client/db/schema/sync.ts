import type { FeedName } from '@retail-loss/domain/schemas/sync';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single values by name. `StoredValues` gives each its type. */
export const storedValues = sqliteTable('stored_values', {
  name: text('name').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});

/** How far each feed has been pulled. */
export const feeds = sqliteTable('feeds', {
  name: text('name').$type<FeedName>().primaryKey(),
  cursor: text('cursor'),
  /** Rows of the first pull: how many are stored, and how many there are. */
  pulled: integer('pulled').notNull().default(0),
  total: integer('total').notNull().default(0),
  /** True once the first pull has reached its end. */
  complete: integer('complete', { mode: 'boolean' }).notNull().default(false),
});

/** After a restore, the rows that the server has not sent again yet. */
export const unconfirmedRows = sqliteTable(
  'unconfirmed_rows',
  { feed: text('feed').$type<FeedName>().notNull(), id: text('id').notNull() },
  (table) => [primaryKey({ columns: [table.feed, table.id] })],
);
