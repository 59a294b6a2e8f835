import type { ServerAddress } from './types';

export const serverAddress: ServerAddress = {
  changeable: false,
  get: () => Promise.resolve(window.location.origin),
  set: () => Promise.reject(new Error('The web app talks to the server that served it.')),
};
