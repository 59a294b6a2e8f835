import sharp from 'sharp';
import { buildImage, pullAll } from '../server/test/support/shop';
import { button, expectAccessible, goOffline, goOnline, shown, signInAs } from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseItem, saveLoss, tapKeys } from './support/record';

async function chooseFile(page, buffer: Buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
}

async function uploadedFile(request) {
  const form = await new Response(request.postDataBuffer(), {
    headers: request.headers(),
  }).formData();
  return (form.get('file') as File).arrayBuffer();
}

/** 4000 × 3000 with its left half red, and tagged to be turned clockwise, as a phone would. */
async function sidewaysPhoto() {
  const red = { create: { width: 2000, height: 3000, channels: 3, background: 'red' } } as const;
  return sharp(await sharp(red).extend({ right: 2000, background: 'blue' }).jpeg().toBuffer())
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

test('Check 10: Camera denied', async ({ page, shop }) => {
  // Any permission that is not named here is denied.
  await page.context().grantPermissions([]);
  await signInAs(page, shop.admin);
  await chooseItem(page);
  await tapKeys(page, '3');
  await button(page, 'Add photo').click();
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await expect(shown(page, /open this site’s settings/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue without a photo').click();
  await saveLoss(page);
  const stored = async () => (await pullAll(shop.admin, 'losses')).rows;
  await expect.poll(stored).toMatchObject([{ value: '13.50' }]);
});

test('photos leave upright, reduced and without their location', async ({ page, shop }) => {
  await page.context().grantPermissions(['camera']);
  // What the app sends is read here, since the server redraws each photo again.
  const uploads = [];
  page.on('requestfinished', (request) => {
    if (request.url().endsWith('/api/photos')) uploads.push(request);
  });
  await signInAs(page, shop.admin);
  await chooseItem(page);
  await goOffline(page);
  await tapKeys(page, '3');

  await button(page, 'Add photo').click();
  await chooseFile(page, Buffer.from('not a picture'));
  await expect(shown(page, /must be a complete JPEG, PNG or WebP/)).toBeVisible();
  await chooseFile(page, Buffer.alloc(9 * 1024 * 1024));
  await expect(shown(page, /at most 8 MB/)).toBeVisible();
  await chooseFile(page, await sidewaysPhoto());
  await expect(button(page, 'View 1 photo')).toBeVisible();
  for (const count of [2, 3]) {
    await button(page, 'Add photo').click();
    await button(page, 'Take photo').click();
    await expect(button(page, `View ${count} photos`)).toBeVisible();
  }
  await expect(button(page, 'Add photo')).toBeHidden();

  await button(page, 'View 3 photos').click();
  await button(page, 'Remove photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Add photo').click();
  await chooseFile(page, await buildImage('png', 64, 48), 'image/png');
  await expect(button(page, 'View 3 photos')).toBeVisible();
  await saveLoss(page);

  await goOnline(page);
  await button(page, 'Back').click();
  await button(page, /^Milk, .*3 photos, Synced$/).click();
  await button(page, 'Photo 1 of 3').click();
  const whole = page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 3' });
  await expect(whole).toHaveJSProperty('naturalHeight', 1600);

  const sent = await Promise.all(uploads.map(uploadedFile));
  const [turned, taken, small] = await Promise.all(sent.map((bytes) => sharp(bytes).metadata()));
  expect(turned).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(turned.exif).toBeUndefined();
  expect(taken.width).toBe(1600);
  expect(small).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
  const topRight = { left: 1100, top: 100, width: 1, height: 1 };
  const [red, , blue] = await sharp(sent[0]).extract(topRight).raw().toBuffer();
  expect(red).toBeGreaterThan(blue);
});
