import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY = 'session.token';
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => getItemAsync(KEY, options);
export const writeToken = (token: string) => setItemAsync(KEY, token, options);
export const eraseToken = () => deleteItemAsync(KEY, options);
