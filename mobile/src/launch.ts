import type { InitialState } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { watchReducedMotion } from './hooks/useReducedMotion';
import { resumedState } from './navigation/linking';
import { loadMakerScreens } from './navigation/screens';
import { prepareFirstScreen } from './platform/startup';
import { connectQueries } from './services/queryClient';
import { startShelfUpkeep } from './shelf/upkeep';
import { startCartSync } from './stores/cart';
import { watchNetwork } from './stores/network';
import { restorePreferences } from './stores/preferences';
import { restoreSession, useSession } from './stores/session';
import { startProjectSync } from './sync/start';

export type Launched = { resumed?: InitialState };

/** Reads what the first screen needs from the device. Nothing here waits for the API. */
export async function launch(): Promise<Launched> {
  const prepared = prepareFirstScreen();
  watchNetwork();
  watchReducedMotion();
  connectQueries();
  await Promise.all([restoreSession(), restorePreferences()]);
  if (useSession.getState().user) void loadMakerScreens();
  startCartSync();
  startShelfUpkeep();
  await Promise.all([prepared, startProjectSync()]);
  return { resumed: resumedState(getLinkingURL()) };
}
