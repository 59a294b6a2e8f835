import { getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { afterAll, expect, test } from 'vitest';
import * as schema from '../src/db/schema';
import { requestCode } from './support/mail';
import { call, newEmail, ok, signIn, signUp } from './support/people';
import { addMember, buildLoss, createShop, pullAll, uploadLosses } from './support/shop';
import { startServer } from './support/testServer';

const server = await startServer();
afterAll(server.stop);

async function tablesHolding(text) {
  const holding = [];
  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    const mentions = sql`strpos(${table}::text, ${text}) > 0`;
    if (await server.services.database.direct.$count(table, mentions)) {
      holding.push(getTableName(table));
    }
  }
  return holding.sort();
}

test('a password with accents works however a keyboard composes them', async () => {
  const { email, userId } = await signUp(server, newEmail(), 'coração 123'.normalize('NFD'));
  expect((await signIn(server, email, 'coração 123'.normalize('NFC'))).userId).toBe(userId);
  await expect(signIn(server, email, 'coracao 123')).rejects.toThrow(/wrong_credentials/);
});

test('a display name reaches each company, and an empty one clears it', async () => {
  const [shop, other] = [await createShop(server), await createShop(server)];
  const person = await addMember(other, 'manager', await addMember(shop, 'operator'));
  const { cursor: since } = await pullAll(shop.admin, 'members');
  await ok(person.patch('/me', { name: '  Ana   Lima ' }));
  expect((await pullAll(shop.admin, 'members', { since })).rows).toMatchObject([
    { name: 'Ana Lima' },
  ]);
  expect((await pullAll(other.admin, 'members')).rows.at(-1).name).toBe('Ana Lima');
  expect((await ok(person.patch('/me', { name: ' ' }))).name).toBeNull();
  expect((await person.patch('/me', { name: 'x'.repeat(201) })).status).toBe(400);
});

test("a deleted account's email and name are in no table, and its losses stay", async () => {
  const [shop, former, inviting] = await Promise.all([0, 1, 2].map(() => createShop(server)));
  const person = await addMember(former, 'manager');
  const { email } = person;
  await ok(person.patch('/me', { name: 'Ana Lima' }));
  await ok(former.admin.delete(`/members/${person.memberId}`));
  await addMember(shop, 'operator', person);
  await ok(inviting.admin.post('/invites', { email, role: 'admin' }));
  await uploadLosses(person, buildLoss(shop));
  await requestCode(server, email);
  await call(server, 'POST', '/auth/login', { body: { email, password: 'a typo' } });
  const { cursor: since } = await pullAll(shop.admin, 'members');
  expect(await tablesHolding(email)).toEqual(['login_codes', 'members', 'users']);

  await ok(person.delete('/me'));
  expect(await tablesHolding(email)).toEqual([]);
  expect(await tablesHolding('Ana Lima')).toEqual([]);
  expect(await tablesHolding(person.userId)).not.toContain('refresh_tokens');
  expect((await person.get('/me')).status).toBe(401);
  expect((await pullAll(shop.admin, 'losses')).rows).toMatchObject([
    { createdBy: person.userId, value: '13.50', deleted: false },
  ]);
  expect((await pullAll(shop.admin, 'members', { since })).rows).toMatchObject([
    { userId: person.userId, email: null, name: null, status: 'removed' },
  ]);
  const newcomer = await signUp(server, email);
  expect(await ok(newcomer.get('/me'))).toMatchObject({ memberships: [], invites: [] });
});

test('an administrator deletes their account only when another remains', async () => {
  const [shop, other] = [await createShop(server), await createShop(server)];
  await addMember(other, 'operator', shop.admin);
  shop.admin.companyId = shop.company.id;
  expect((await shop.admin.delete('/me')).code).toBe('last_admin');
  expect((await ok(shop.admin.get('/me'))).memberships).toHaveLength(2);

  const heir = await addMember(shop, 'admin');
  const replies = await Promise.all([shop.admin.delete('/me'), heir.delete('/me')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
