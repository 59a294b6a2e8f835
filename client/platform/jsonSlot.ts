import type { TextStore } from './types';

export interface JsonSlot<Value> {
  get(): Promise<Value | null>;
  set(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** One named value of a text store, which only this app writes. */
export function jsonSlot<Value>(store: TextStore, name: string): JsonSlot<Value> {
  return {
    get: async () => JSON.parse((await store.get(name)) ?? 'null') as Value | null,
    set: (value) => store.set(name, JSON.stringify(value)),
    remove: () => store.remove(name),
  };
}
