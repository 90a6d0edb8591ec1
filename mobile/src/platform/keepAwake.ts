import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'workspace';

let lastRequest = Promise.resolve();
/** In turn, so that a release cannot overtake its request. A device that is saving power may refuse either. */
function send(request: (tag: string) => Promise<void>) {
  lastRequest = lastRequest.then(() => request(TAG)).catch(() => {});
}

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
  send(activateKeepAwakeAsync);
  // A browser drops the lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') send(activateKeepAwakeAsync);
  });
  return () => {
    subscription.remove();
    send(deactivateKeepAwake);
  };
}
