import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Ids that rise with time keep the indexes on both sides compact. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}

/** 256 random bits, in hex. */
export function newKey(): string {
  const bytes = getRandomValues(new Uint8Array(32));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
