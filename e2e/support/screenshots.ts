import type { Page } from '@playwright/test';
import sharp from 'sharp';

const VIEWS = [
  { width: 360, height: 640, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 1280, height: 800, colorScheme: 'light' },
] as const;
const GAP = 16;
const SETTLE = 400;

/** Writes the current screen at three sizes, side by side, for a person to look over. */
export async function screenshots(page: Page, path: string, { invert = false } = {}) {
  const before = page.viewportSize();
  const tiles = [];
  let left = 0;
  for (const { colorScheme, ...viewport } of VIEWS) {
    const dark = (colorScheme === 'dark') !== invert;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
    await page.waitForTimeout(SETTLE);
    tiles.push({ input: await page.screenshot(), left, top: 0 });
    left += viewport.width + GAP;
  }
  await page.setViewportSize(before);
  await page.emulateMedia({ colorScheme: 'light' });
  const height = Math.max(...VIEWS.map((view) => view.height));
  await sharp({ create: { width: left - GAP, height, channels: 3, background: '#888' } })
    .composite(tiles)
    .toFile(path);
}
