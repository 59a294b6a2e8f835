import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, buildImage, createShop } from '../../../server/test/support/shop';
import { startServer } from '../../../server/test/support/testServer';
import { openPhone } from './support/phone';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

test('a loss and its photo reach another device', async () => {
  const shop = await createShop(server);
  const operator = await openPhone(server, await addMember(shop, 'operator'));
  const bytes = await buildImage();
  const { id } = await operator.record(shop, { photos: [{ bytes, type: 'image/jpeg' }] });
  expect(await operator.summary()).toMatchObject({ pending: 1, firstSync: null });
  await operator.sync();
  expect(await operator.summary()).toMatchObject({ pending: 0 });
  const admin = await openPhone(server, shop.admin);
  const loss = await admin.loss(id);
  expect(loss).toMatchObject({ value: '13.50', syncState: 'synced' });
  const photo = await admin.workspace.engine.loadPhoto(loss.photos[0].id);
  expect(Buffer.from(photo.bytes)).toEqual(bytes);
});
