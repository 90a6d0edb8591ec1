import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { userKey } from '../storage/keys';
import { projectDisk } from '../storage/projectDisk';
import { openLedger, type Ledger, type LedgerState } from './ledger';
import type { Queue } from './queue';

type Active = LedgerState & {
  userId?: string;
  ledger?: Ledger;
  queue?: Queue;
  problem?: 'damaged' | 'unavailable';
  /** The failed writes that the maker has been told of. */
  dismissedUnsaved?: readonly string[];
};

const NOBODY: Active = { records: {}, unsavedIds: [] };

/** The signed-in user's projects. Screens read it through `stores/projects`. */
export const useActive = create<Active>(() => NOBODY);

// A ledger outlives a sign-out, so work that a full disk refused is still there when its user returns.
const ledgers = new Map<string, Promise<Ledger>>();
let unsubscribe = () => {};

const prefixOf = (userId: string) => userKey(userId, 'projects/');
const diskOf = (userId: string) => projectDisk(AsyncStorage, prefixOf(userId));

/** Reads again the projects of whichever user `key` belongs to. */
export function reloadOwnerOf(key: string) {
  for (const [userId, ledger] of ledgers) {
    // If it fails, what is in memory is still whole.
    if (key.startsWith(prefixOf(userId))) ledger.then(({ reload }) => reload()).catch(() => undefined);
  }
}

function ledgerOf(userId: string): Promise<Ledger> {
  const writer = randomUUID().replaceAll('-', '').slice(-12);
  const ledger = ledgers.get(userId) ?? openLedger({ disk: diskOf(userId), writer, deviceTime: Date.now });
  ledgers.set(userId, ledger);
  return ledger;
}

/** Hides the last user's projects at once, then shows this user's from the device. */
export async function showProjectsOf(userId: string | undefined): Promise<void> {
  unsubscribe();
  useActive.getState().queue?.stop();
  useActive.setState({ ...NOBODY, userId }, true);
  if (!userId) return;
  const ledger = await ledgerOf(userId).catch(() => void ledgers.delete(userId));
  const active = useActive.getState();
  if (active.userId !== userId || active.ledger) return;
  if (!ledger) return useActive.setState({ problem: 'unavailable' });
  unsubscribe = ledger.state.subscribe((state) => useActive.setState(state));
  useActive.setState({ ...ledger.state.getState(), ledger, problem: ledger.damaged ? 'damaged' : undefined });
}

/** Removes a user's projects from this device, sent or not. */
export async function eraseProjects(userId: string): Promise<void> {
  if (useActive.getState().userId === userId) await showProjectsOf(undefined);
  const ledger = ledgers.get(userId);
  ledgers.delete(userId);
  await (await ledger)?.flush();
  await diskOf(userId).erase();
}
