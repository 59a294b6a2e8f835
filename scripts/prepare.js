// npm runs this before it packs the project, which is also how it installs from a git URL.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { installPackages, ROOT } from './steps.js';

// In a global install, the npm commands below would inherit this and refuse to run.
delete process.env.npm_config_global;

if (!existsSync(join(ROOT, 'node_modules/expo'))) await installPackages();
await import('./build.js');
