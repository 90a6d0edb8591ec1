import { Platform } from 'react-native';

export const SHOP_NAME = process.env.EXPO_PUBLIC_SHOP_NAME || 'Heddle & Hank';

/** The web build is served by the backend itself, so its calls need no address. */
export const API_URL =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
