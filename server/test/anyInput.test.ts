import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { call, ok } from './support/people';
import { addMember, buildLoss, createShop, uploadLosses } from './support/shop';
import { startServer } from './support/testServer';

const server = await startServer();
afterAll(() => server.stop());
const shop = await createShop(server);
const loss = buildLoss(shop);
await uploadLosses(shop.admin, loss);
const { memberId } = await addMember(shop, 'manager');
const { company, category, sector, reason, item } = shop;

const often = (likely, rare) => fc.oneof({ weight: 9, arbitrary: likely }, rare);
const knownId = fc.constantFrom(
  memberId,
  ...[company, category, sector, reason, item, loss].map(({ id }) => id),
);
const odd = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud800', -1, 2 ** 31, 1e308, '1e9', '9'.repeat(30), 'x'.repeat(3000)),
);
const word = fc.constantFrom(
  'Tea',
  '1.50',
  '0',
  'UTC',
  'USD',
  '#43A047',
  'a@shop.test',
  'password',
);

/** Mostly what the schema describes, so that inputs get past the first check. */
function valuesFor(schema, name = '') {
  const fields = Object.entries(schema.properties ?? {});
  const fitting = () => {
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map((one) => valuesFor(one, name)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.items) return fc.array(valuesFor(schema.items, name), { maxLength: 3 });
    if (schema.type === 'object') {
      const model = Object.fromEntries(fields.map(([key, field]) => [key, valuesFor(field, key)]));
      return fc.record(model, { requiredKeys: schema.required ?? [] });
    }
    if (name in loss && name !== 'id') return fc.oneof(fc.constant(loss[name]), knownId);
    if (/uuid|guid/.test(schema.format)) return often(knownId, fc.uuid());
    return (
      { boolean: fc.boolean(), integer: fc.integer(), number: fc.integer() }[schema.type] ?? word
    );
  };
  return often(fitting(), odd);
}

const { paths } = await ok(call(server, 'GET', '/openapi.json'));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

test('no input to any route gives a 500', async () => {
  for (const { method, path, parameters = [], requestBody } of operations) {
    const schema = requestBody?.content['application/json']?.schema;
    const inputs = fc.record({
      body: schema ? valuesFor(schema) : fc.constant(undefined),
      values: fc.tuple(...parameters.map((one) => valuesFor(one.schema, one.name))),
    });
    const numRuns = schema || parameters.length > 0 ? Number(process.env.INPUT_RUNS ?? 15) : 1;
    const holds = fc.asyncProperty(inputs, async ({ body, values }) => {
      const address = parameters.reduce(
        (so, { name, in: place }, index) => {
          const value = encodeURIComponent(JSON.stringify(values[index]).replace(/^"|"$/g, ''));
          return place === 'path' ? so.replace(`{${name}}`, value) : `${so}${name}=${value}&`;
        },
        `${path.replace('/api', '')}?`,
      );
      const { status } = await shop.admin[method](address, body);
      expect(status, `${method} ${address}`).toBeLessThan(500);
    });
    await fc.assert(holds, { seed: 20260302, numRuns });
  }
  // Otherwise the later routes would only have seen a stranger.
  expect((await shop.admin.get('/losses')).status).toBe(200);
}, 240_000);
