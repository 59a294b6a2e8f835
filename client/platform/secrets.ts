import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TextStore } from './types';

export const secrets: TextStore = {
  async get(name) {
    const found = await getGenericPassword({ service: name });
    return found ? found.password : null;
  },
  async set(name, text) {
    const stored = await setGenericPassword(name, text, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) throw new Error('The keychain refused to store a secret.');
  },
  async remove(name) {
    await resetGenericPassword({ service: name });
  },
};
