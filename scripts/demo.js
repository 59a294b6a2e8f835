import { buildWeb } from './buildWeb.js';
import { announce, installPackages, run } from './steps.js';

await installPackages();
await buildWeb();
announce('Starting the demo');
run('node --import tsx server/src/demo/main.ts');
