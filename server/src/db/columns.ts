import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  foreignKey,
  numeric,
  pgPolicy,
  primaryKey,
  uniqueIndex,
  uuid,
  type PgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

/** Going through a Date took a sixth of a big page's time, so UTC text is only rearranged. */
function isoFromPostgres(text: string): string {
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`;
}

/** A time, read and written as ISO 8601 in UTC like everywhere else in the product. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: isoFromPostgres,
});

export function money(): ReturnType<typeof numeric<'string'>> {
  return numeric({ precision: 12, scale: 2 });
}

/** What every pulled row starts with. `seq` is the company's change number of its last write. */
export const feedColumns = {
  companyId: uuid().notNull(),
  id: uuid().notNull(),
  seq: bigint({ mode: 'number' }).notNull(),
};
export type FeedColumns = Record<keyof typeof feedColumns, PgColumn>;

/** Every table with a company column needs this. */
export function tenantWall(companyColumn = 'company_id'): PgTableExtraConfigValue {
  // As a sub-select the function runs once for a statement, not once for each row.
  const own = sql.raw(`${companyColumn} = (SELECT app_company())`);
  return pgPolicy('tenant_wall', { using: own, withCheck: own });
}

/** The key, pull index and policy of a table with `feedColumns`. */
export function feedRules(name: string, table: FeedColumns): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.companyId, table.id] }),
    uniqueIndex(`${name}_feed`).on(table.companyId, table.seq),
    tenantWall(),
  ];
}

/** A foreign key that can only point at a row of the same company. */
export function sameCompany(
  table: { companyId: PgColumn },
  column: PgColumn,
  target: { companyId: PgColumn; id: PgColumn },
): PgTableExtraConfigValue {
  return foreignKey({
    columns: [table.companyId, column],
    foreignColumns: [target.companyId, target.id],
  });
}
