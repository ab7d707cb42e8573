import type { KeyValueStorage } from '../../../apps/mobile/src/services/storage';

export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}:${key}`),
  };
}
