import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';

await buildWeb();
await buildServer();
