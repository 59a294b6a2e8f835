import type { OpenChannel } from './types';

/** A phone runs one copy of the app, so there is nobody to tell. */
export const openChannel: OpenChannel = () => ({ post() {}, close() {} });
