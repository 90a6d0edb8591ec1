import { Platform } from 'react-native';

export const SHOP_NAME = process.env.EXPO_PUBLIC_SHOP_NAME || 'Heddle & Hank';

const address = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** The web build is served by the backend itself, so its calls need no address. */
export const API_URL = Platform.OS === 'web' ? '' : address;

/** A phone's release build sends nothing unless its address is HTTPS. */
export const HAS_SAFE_ADDRESS = Platform.OS === 'web' || __DEV__ || /^https:\/\//i.test(address);
