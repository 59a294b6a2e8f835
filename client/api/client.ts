import { device } from '@/platform/device';
import { serverAddress } from '@/platform/serverAddress';
import { createConnection } from './connection';

export const connection = createConnection(device, { address: () => serverAddress.get() });

/** `publicApi` sends no token, and `userApi` sends the signed-in user's. */
export const { publicApi, userApi } = connection;
