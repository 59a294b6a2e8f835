import { COMPANY_HEADER } from '@retail-loss/domain/schemas/sync';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createCast, multipart } from './support/cast';
import { call, newEmail, ok, PASSWORD } from './support/people';
import { buildImage, buildLoss } from './support/shop';
import { startServer } from './support/testServer';

const server = await startServer();
afterAll(server.stop);
let cast = await createCast(server);

const shopId = () => cast.shop.company.id;
const name = () => ({ name: randomUUID() });
const inviteId = async () => (await cast.invite()).id;
const withLink = async () => {
  const { id, token } = await cast.invite();
  return { id, body: { token } };
};

/** The three lists share their routes. */
// prettier-ignore
const listRows = (list) => [
  [`GET /${list}`,                 '200 200 200 403 403 200 401'],
  [`POST /${list}`,                '200 200 403 403 403 200 401', () => ({ body: name() })],
  [`POST /${list}/batch`,          '200 200 403 403 403 200 401', () => ({ body: { entries: [name()] } })],
  [`PATCH /${list}/{id}`,          '200 200 403 403 403 404 401', async () => ({ id: await cast.entry(list), body: name() })],
  [`POST /${list}/{id}/merge`,     '200 200 403 403 403 404 401', async () => ({ id: await cast.entry(list), body: { into: await cast.entry(list) } })],
  [`POST /${list}/{id}/unmerge`,   '200 200 403 403 403 404 401', async () => ({ id: await cast.merged(list) })],
  [`POST /${list}/merge`,          '200 200 403 403 403 404 401', async () => ({ body: { ids: [await cast.entry(list)], into: await cast.entry(list) } })],
  [`POST /${list}/unmerge`,        '200 200 403 403 403 404 401', async () => ({ body: { ids: [await cast.merged(list)] } })],
  [`POST /${list}/order`,          '200 200 403 403 403 404 401', async () => ({ body: { ids: [await cast.entry(list)] } })],
];

/**
 * A row is a route, its answers, and what to send: ids of the shop's own things, made afresh for
 * each caller. The answers go, in order, to the shop's (A)dministrator, (M)anager and (O)perator, a
 * (R)emoved administrator, another company's administrator who names (S) this shop or (T) their
 * own, and (N)obody. The losses and photos are the administrator's.
 */
// prettier-ignore
const TABLE = [
  //                                 A   M   O   R   S   T   N
  ['GET /health',                  '200 200 200 200 200 200 200'],
  ['POST /auth/signup',            '200 200 200 200 200 200 200', () => ({ body: { email: newEmail(), password: PASSWORD } })],
  ['POST /auth/login',             '200 200 200 200 200 200 200', () => ({ body: cast.credentials })],
  ['POST /auth/code',              '200 200 200 200 200 200 200', () => ({ body: { email: newEmail() } })],
  ['POST /auth/verify',            '200 200 200 200 200 200 200', async () => ({ body: await cast.codeProof() })],
  ['POST /auth/refresh',           '200 200 200 200 200 200 200', async () => ({ body: { refreshToken: await cast.refreshToken() } })],
  ['POST /auth/logout',            '200 200 200 200 200 200 200', async () => ({ body: { refreshToken: await cast.refreshToken() } })],

  ['GET /me',                      '200 200 200 200 200 200 401'],
  ['PATCH /me',                    '200 200 200 200 200 200 401', () => ({ body: name() })],
  ['PUT /me/password',             '200 200 200 200 200 200 401', () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } })],
  ['DELETE /me',                   '409 200 200 200 409 409 401'],

  ['GET /companies',               '200 200 200 200 200 200 401'],
  ['POST /companies',              '200 200 200 200 200 200 401', () => ({ body: { ...name(), businessType: 'other' } })],
  ['GET /companies/{id}',          '200 200 200 403 403 403 401', () => ({ id: shopId() })],
  ['PATCH /companies/{id}',        '200 403 403 403 403 403 401', () => ({ id: shopId(), body: name() })],

  ['GET /members',                 '200 200 200 403 403 200 401'],
  ['PATCH /members/{id}',          '200 403 403 403 403 404 401', async () => ({ id: await inviteId(), body: { role: 'admin' } })],
  ['DELETE /members/{id}',         '200 403 403 403 403 404 401', async () => ({ id: await inviteId() })],
  ['GET /invites',                 '200 403 403 403 403 200 401'],
  ['POST /invites',                '200 403 403 403 403 200 401', () => ({ body: { email: newEmail(), role: 'admin' } })],
  ['DELETE /invites/{id}',         '200 403 403 403 403 404 401', async () => ({ id: await inviteId() })],
  ['POST /invites/{id}/preview',   '200 200 200 200 200 200 200', withLink],
  ['POST /invites/{id}/accept',    '404 404 404 404 404 404 401', withLink],
  ['POST /invites/{id}/decline',   '404 404 404 404 404 404 401', withLink],

  ['GET /billing',                 '200 403 403 403 403 200 401'],
  ['POST /billing/plan',           '200 403 403 403 403 200 401', () => ({ body: { plan: 'annual' } })],
  ['GET /billing/invoices',        '200 403 403 403 403 200 401'],
  ['GET /billing/invoices/{id}',   '200 403 403 403 403 404 401', async () => ({ id: await cast.invoice() })],
  ['POST /billing/cancel',         '200 403 403 403 403 200 401'],
  ['POST /billing/resume',         '200 403 403 403 403 409 401', async () => void (await cast.shop.admin.post('/billing/cancel'))],

  ...['categories', 'reasons', 'sectors'].flatMap(listRows),

  ['GET /items',                   '200 200 200 403 403 200 401'],
  ['POST /items',                  '200 200 403 403 403 422 401', () => ({ body: { ...name(), categoryId: cast.shop.category.id, unit: 'un', unitCost: '1' } })],
  ['PATCH /items',                 '200 200 403 403 403 422 401', () => ({ body: { ids: [cast.shop.item.id], archived: false } })],
  ['PATCH /items/{id}',            '200 200 403 403 403 404 401', () => ({ id: cast.shop.item.id, body: name() })],
  ['POST /items/import',           '200 200 403 403 403 200 401', () => ({ body: multipart({ options: '{}' }, `name,category,cost\n${randomUUID()},Dairy,2\n`, 'items.csv') })],

  ['GET /goals',                   '200 200 403 403 403 200 401'],
  ['POST /goals',                  '200 200 403 403 403 422 401', async () => ({ body: { categoryId: await cast.entry('categories'), monthlyMax: '9' } })],
  ['PATCH /goals/{id}',            '200 200 403 403 403 404 401', async () => ({ id: await cast.goal(), body: { active: false } })],
  ['DELETE /goals/{id}',           '200 200 403 403 403 404 401', async () => ({ id: await cast.goal() })],
  ['GET /alerts',                  '200 200 403 403 403 200 401'],
  ['POST /device-tokens',          '200 200 403 403 403 200 401', () => ({ body: { token: randomUUID(), platform: 'web' } })],

  ['GET /sync/state',              '200 200 200 403 403 200 401'],
  ['POST /sync/losses',            '200 200 200 403 403 422 401', () => ({ body: { losses: [buildLoss(cast.shop)] } })],
  ['GET /hints',                   '200 200 200 403 403 200 401'],
  ['GET /losses',                  '200 200 200 403 403 200 401'],
  ['GET /losses/{id}',             '200 200 404 403 403 404 401', async () => ({ id: await cast.loss() })],
  ['GET /losses/{id}/history',     '200 200 404 403 403 404 401', async () => ({ id: await cast.loss() })],
  ['GET /photos',                  '200 200 200 403 403 200 401'],
  ['POST /photos',                 '200 200 404 403 403 404 401', async () => ({ body: multipart({ id: randomUUID(), lossId: await cast.loss() }, await buildImage(), 'a.jpg') })],
  ['GET /photos/{id}',             '200 200 404 403 403 404 401', async () => ({ id: await cast.photo() })],
  ['DELETE /photos/{id}',          '200 200 404 403 403 404 401', async () => ({ id: await cast.photo() })],
];

/** These change who the callers are, or what a later row would find. */
const SPOILS_THE_CAST = /^(DELETE \/me|POST \/(companies|billing\/cancel))$/;
const OUTSIDERS_FROM = 3;

test('the table has one row for each route in the OpenAPI document', async () => {
  const { paths } = await ok(call(server, 'GET', '/openapi.json'));
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
  expect(TABLE.map(([route]) => route).sort()).toEqual(routes.sort());
});

test.for(TABLE)('%s answers %s', async ([route, answers, prepare]) => {
  const [method, path] = route.split(' ');
  const replies = [];
  for (const { token, companyId } of cast.callers) {
    const { id, body } = (await prepare?.()) ?? {};
    const headers = { [COMPANY_HEADER]: companyId };
    replies.push(await call(server, method, path.replace('{id}', id), { token, headers, body }));
  }
  const secret = shopId();
  if (SPOILS_THE_CAST.test(route)) cast = await createCast(server);

  // A batch answers 200 and judges each loss by itself.
  const statuses = replies.map(({ status, body }) => body.rejected?.[0]?.status ?? status);
  expect(statuses.join(' ')).toBe(answers);
  expect(JSON.stringify(replies.slice(OUTSIDERS_FROM))).not.toContain(secret);
});
