import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { importFile, zipBomb } from '../support/importFiles';
import { call } from '../support/people';
import { spawnServer } from '../support/serverProcess';
import { buildImage, buildLoss, createShop, uploadLosses, uploadPhoto } from '../support/shop';
import { tempFolder } from '../support/tempFolder';

// On the embedded database, which leaves the least room under the limit.
const server = await spawnServer({ DATA_DIR: tempFolder() });
afterAll(() => server.stop());
const shop = await createShop(server);
const { admin } = shop;
const loss = buildLoss(shop);
await uploadLosses(admin, loss);

const json = (path: string, body: string) => () =>
  fetch(`${server.url}/api${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${admin.accessToken}`, 'content-type': 'application/json' },
    body,
  });
const photo = (bytes: Buffer) => () => uploadPhoto(admin, loss.id, { bytes });
const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);
const zeros = (count: number) => JSON.stringify(Array(count).fill(0));

const widest = { create: { width: 7000, height: 5700, channels: 3, background: '#fff' } } as const;
const progressive = await sharp(widest).jpeg({ progressive: true }).toBuffer();

test.each([
  ['an oversized body', json('/sync/losses', `"${'x'.repeat(4_100_000)}"`), 413],
  ['a deeply nested body', json('/auth/login', nested(500_000)), 400],
  ['a deeply nested field', json('/items', `{"name":${nested(500_000)}}`), 400],
  ['a very long list', json('/items', `{"barcodes":${zeros(500_000)}}`), 400],
  ['a very long batch', json('/sync/losses', `{"losses":${zeros(1_900_000)}}`), 413],
  ['a changed prototype', json('/items', '{"__proto__":{"admin":true}}'), 400],
  ['malformed JSON', json('/sync/losses', '{"losses":[{'), 400],
  ['a fake image', photo(Buffer.from('\xff\xd8\xff not a photo', 'latin1')), 415],
  ['an SVG', photo(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')), 415],
  ['an image of 9 MB', photo(Buffer.alloc(9 << 20)), 413],
  ['an image of 42 megapixels', photo(await buildImage('png', 7000, 6000)), 413],
  ['a cut-off image of 40 megapixels', photo(progressive.subarray(0, -2000)), 415],
  ['a workbook that unpacks to 3 GB', () => importFile(admin, zipBomb(100)), 413],
])('%s is refused, four at once, within 1 GB', async (_name, send, status) => {
  const replies = await Promise.all([1, 2, 3, 4].map(send));
  expect(replies.map((reply) => reply.status)).toEqual([status, status, status, status]);
  expect((await call(server, 'GET', '/health')).status).toBe(200);
  expect(server.peakMegabytes()).toBeLessThan(1000);
});
