// npm runs this before it packs the project, which is also how it installs from a git URL.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { installPackages, ROOT } from './steps.js';

if (!existsSync(join(ROOT, 'node_modules/expo'))) await installPackages();
await import('./build.js');
