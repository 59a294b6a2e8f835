import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { feedColumns, feedRules, sameCompany } from '../db/columns';
import { losses } from '../losses/table';

export const photos = pgTable(
  'photos',
  {
    ...feedColumns,
    lossId: uuid().notNull(),
    storageKey: text().notNull(),
    contentType: text().notNull(),
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    ...feedRules('photos', table),
    sameCompany(table, table.lossId, losses),
    index('photos_loss').on(table.lossId, table.companyId),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;
