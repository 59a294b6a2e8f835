import { announce, installPackages } from './steps.js';

await installPackages();
await import('./build.js');
announce('Starting the server');
// In this very process, so that signals reach the server.
process.argv.splice(2, 0, 'start');
await import('../server/dist/main.js');
