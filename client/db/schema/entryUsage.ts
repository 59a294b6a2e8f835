import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Running totals for each list entry, before merges, so that reading them costs the same for any
 * length of history. Triggers on `losses` and `items` keep them. Values are in cents.
 */
export const entryUsage = sqliteTable('entry_usage', {
  id: text('id').primaryKey(),
  items: integer('items').notNull().default(0),
  losses: integer('losses').notNull().default(0),
  value: integer('value').notNull().default(0),
  recentLosses: integer('recent_losses').notNull().default(0),
  recentValue: integer('recent_value').notNull().default(0),
  /** Where the recent figures start. A read moves it, so the default need only be close. */
  since: integer('since')
    .notNull()
    .default(sql`(unixepoch('now', '-90 days') * 1000)`),
});
