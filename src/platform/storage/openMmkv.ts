import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '@/core/ports/storage';

const opened = new Map<string, KeyValueStore>();

export function openMmkv(name: string): KeyValueStore {
  const known = opened.get(name);
  if (known) return known;
  // By default MMKV answers a bad checksum by emptying itself.
  const mmkv = createMMKV({ id: `jazz.${name}`, recoveryStrategy: 'recover-on-error' });
  const store: KeyValueStore = {
    keys: () => mmkv.getAllKeys(),
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
  };
  opened.set(name, store);
  return store;
}
