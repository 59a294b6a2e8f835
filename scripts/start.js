import { announce, installPackages } from './steps.js';

await installPackages();
await import('./build.js');
announce('Starting the server');
// In this very process, so that signals reach the server. For the same reason package.json starts
// it with `exec`, and without where the shell has none.
process.argv.splice(2, 0, 'start');
await import('../server/dist/main.js');
