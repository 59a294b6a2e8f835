export { buildServer as setup } from '../../../scripts/buildServer.js';
