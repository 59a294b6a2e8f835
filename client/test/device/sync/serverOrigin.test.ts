import { expect, test } from 'vitest';
import { readServerOrigin } from '@/api/serverOrigin';

test.each([
  [' loss.shop.test ', 'https://loss.shop.test'],
  ['https://loss.shop.test:8443/invite?token=a', 'https://loss.shop.test:8443'],
  ['http://loss.shop.test', null],
  ['not an address', null],
  ['', null],
])('the typed server address "%s" reads as %s', (typed, origin) => {
  expect(readServerOrigin(typed)).toBe(origin);
});
