import { PLANS } from '@retail-loss/domain/subscription';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../companies/table';
import { moment, money, tenantWall } from '../db/columns';

export const invoices = pgTable(
  'invoices',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    id: text().notNull(),
    plan: text({ enum: PLANS }).notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    status: text({ enum: ['paid', 'open', 'failed'] }).notNull(),
    issuedAt: moment().notNull(),
    /** When it was marked paid or failed. */
    settledAt: moment(),
    /** The end of the time that its payment bought. */
    paidThrough: moment(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.id] }), tenantWall()],
);
