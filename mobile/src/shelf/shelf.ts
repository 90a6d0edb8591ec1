import { create } from 'zustand';
import { folderOf } from '../platform/files';
import type { Folder } from '../platform/files.types';
import { useSession } from '../stores/session';

/** The names of the files that each account has on this device, once they have been listed. */
const useFileNames = create<Record<string, string[] | undefined>>(() => ({}));

const NONE: string[] = [];

export function useShelfFiles(): string[] {
  const userId = useSession((session) => session.user?.id);
  return useFileNames((names) => (userId && names[userId]) || NONE);
}

/** An account's folder, with a list of its files that screens can watch. */
export type Shelf = Folder & {
  userId: string;
  names: () => string[];
  /** Runs a write or a removal, and brings the list up to date. */
  change: (work: Promise<unknown>) => Promise<void>;
};

const shelves = new Map<string, Promise<Shelf>>();

async function openShelf(userId: string): Promise<Shelf> {
  const folder = folderOf(userId);
  // Where files cannot be listed, patterns are still read from the shop.
  const relist = async () => useFileNames.setState({ [userId]: await folder.list().catch(() => NONE) });
  await relist();
  return {
    ...folder,
    userId,
    names: () => useFileNames.getState()[userId] ?? NONE,
    change: async (work) => void (await work.finally(relist)),
  };
}

export function shelfOf(userId: string): Promise<Shelf> {
  const shelf = shelves.get(userId) ?? openShelf(userId);
  shelves.set(userId, shelf);
  return shelf;
}

/** A call made for one account must not go out, or be stored, once another is signed in. */
export function assertSignedIn(userId: string): void {
  if (useSession.getState().user?.id !== userId) throw new Error('Sign in to continue.');
}

export async function eraseShelf(userId: string): Promise<void> {
  const shelf = await shelfOf(userId);
  await shelf.change(shelf.erase());
}
