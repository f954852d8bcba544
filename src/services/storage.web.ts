import type * as Native from './storage';

const TOKEN_KEY = 'homebaker.token';

// A tab opened from the demo's sandbox keeps to itself, so that buyer and baker can be signed in side by side.
const area = sessionStorage.getItem('homebaker.ownTab') ? sessionStorage : localStorage;

export const stateStorage: typeof Native.stateStorage = {
  getItem: async (key: string) => area.getItem(key),
  setItem: async (key: string, value: string) => area.setItem(key, value),
  removeItem: async (key: string) => area.removeItem(key),
};

export const loadToken: typeof Native.loadToken = async () => area.getItem(TOKEN_KEY);

export const saveToken: typeof Native.saveToken = async token =>
  token ? area.setItem(TOKEN_KEY, token) : area.removeItem(TOKEN_KEY);
