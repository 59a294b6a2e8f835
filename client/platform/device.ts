import AsyncStorage from '@react-native-async-storage/async-storage';
import { openChannel } from './channel';
import { databases } from './database';
import { newId, newKey } from './ids';
import { lock } from './lock';
import { secrets } from './secrets';
import type { Device } from './types';

export const device: Device = {
  databases,
  secrets,
  plainStore: {
    get: (name) => AsyncStorage.getItem(name),
    set: (name, text) => AsyncStorage.setItem(name, text),
    remove: (name) => AsyncStorage.removeItem(name),
  },
  lock,
  openChannel,
  newId,
  newKey,
  now: () => Date.now(),
  after(delay, callback) {
    const timer = setTimeout(callback, delay);
    return () => clearTimeout(timer);
  },
};
