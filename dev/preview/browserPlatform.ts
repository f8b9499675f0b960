import type { CacheStorage } from '../../src/services/platform/storage';
import { createFakePlatform } from '../fakes/platform';

/** Keeps one of the device's stores in localStorage, so reloading the page acts as restarting the app. */
function createBrowserStorage(name: string): CacheStorage {
  const prefix = `tidemark/${name}/`;
  const listStoredKeys = () => Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () => listStoredKeys().map(key => key.slice(prefix.length)),
    clear: async () => listStoredKeys().forEach(key => localStorage.removeItem(key)),
  };
}

export function createBrowserPlatform() {
  const platform = createFakePlatform(createBrowserStorage);
  platform.setOnline(navigator.onLine);
  window.addEventListener('online', () => platform.setOnline(true));
  window.addEventListener('offline', () => platform.setOnline(false));
  document.addEventListener('visibilitychange', () => platform.setInBackground(document.hidden));
  return platform;
}
