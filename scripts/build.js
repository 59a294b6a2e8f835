import { buildWeb } from './buildWeb.js';

await buildWeb();
