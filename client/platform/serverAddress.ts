import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ServerAddress } from './types';

const KEY = 'server-address';
const FROM_BUILD = String(process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

export const serverAddress: ServerAddress = {
  changeable: true,
  get: async () => (await AsyncStorage.getItem(KEY)) ?? FROM_BUILD,
  set: (address) => AsyncStorage.setItem(KEY, address),
};
