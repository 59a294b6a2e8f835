import type { Role } from '@retail-loss/domain/roles';
import type { Member } from '@retail-loss/domain/schemas/member';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { time } from './columns';

export const members = sqliteTable('members', {
  id: text('id').primaryKey(),
  companyId: text('company_id').notNull(),
  userId: text('user_id'),
  email: text('email'),
  name: text('name'),
  role: text('role').$type<Role>().notNull(),
  status: text('status').$type<Member['status']>().notNull(),
  invitedAt: time('invited_at').notNull(),
});
