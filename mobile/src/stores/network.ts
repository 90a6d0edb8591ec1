import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { API_URL } from '../config';

/** `useOnline()` in a component; `useOnline.getState()` and `useOnline.subscribe()` elsewhere. */
export const useOnline = create<boolean>(() => true);

export function watchNetwork(): () => void {
  // NetInfo would probe a Google address, so this comes before anything subscribes.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    useOnline.setState(isConnected !== false && isInternetReachable !== false, true),
  );
}
