import { join } from 'node:path';
import { compressAssets } from './compressAssets.js';
import { announce, expo, ROOT, whenStale } from './steps.js';

const INPUTS = ['client', 'domain', 'package-lock.json', 'scripts'];

export function buildWeb() {
  return whenStale({ stamp: 'client/dist/.built', inputs: INPUTS }, async () => {
    announce('Building the web app');
    // Imported late, because it needs the packages that may have only just been installed.
    const { buildDatabaseWorker, buildServiceWorker } = await import('./buildWorkers.js');
    await buildDatabaseWorker();
    expo('export --platform web');
    await buildServiceWorker(join(ROOT, 'client/dist'));
    await compressAssets(join(ROOT, 'client/dist'));
  });
}
