import { buildWeb } from './buildWeb.js';
import { announce, installPackages, run } from './steps.js';

await installPackages();
await buildWeb();
announce('Starting the server');
run('node --import tsx server/src/cli/main.ts start');
