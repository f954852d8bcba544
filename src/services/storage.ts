import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Storage } from 'redux-persist';

export const stateStorage: Storage = AsyncStorage;

export async function loadToken(): Promise<string | null> {
  const saved = await getGenericPassword();
  return saved ? saved.password : null;
}

export async function saveToken(token: string | null): Promise<void> {
  await (token
    ? setGenericPassword('session', token, { accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })
    : resetGenericPassword());
}
