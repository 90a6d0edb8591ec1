import type { OwnedPattern } from '@yarn-shop/core/api/library';
import { create } from 'zustand';
import { VIEWER_ASSET, VIEWER_NAME } from '../../assets/generated/pdfViewer';
import { pdfPath } from '../services/library';
import { filesOfPattern, pdfName } from './names';
import { shared } from './shared';
import { assertSignedIn, shelfOf, type Shelf } from './shelf';
import { refreshPattern } from './texts';

/** Percent received, by pattern id, of the PDFs on their way. */
export const usePdfProgress = create<Record<string, number | undefined>>(() => ({}));

/** The viewer page lies beside the PDFs, as on iOS the web view may read that one folder only. */
function saveViewer(shelf: Shelf): Promise<void> {
  return shared(`${shelf.userId}/${VIEWER_NAME}`, async () => {
    if (shelf.names().includes(VIEWER_NAME)) return;
    const outdated = shelf.names().filter((name) => name.endsWith('.html'));
    await shelf.change(
      shelf.copyAsset(VIEWER_NAME, VIEWER_ASSET).then(() => Promise.all(outdated.map(shelf.remove))),
    );
  });
}

async function download(shelf: Shelf, patternId: string): Promise<void> {
  const setProgress = (percent?: number) => usePdfProgress.setState({ [patternId]: percent });
  setProgress(0);
  try {
    // The shop sends the current PDF, so the text and its version must be current too.
    const { pattern, locked } = await refreshPattern(shelf.userId, patternId);
    if (locked) throw new Error('This pattern is no longer in your library.');
    const name = pdfName(pattern);
    const outdated = filesOfPattern(shelf.names(), patternId, '.pdf').filter((other) => other !== name);
    const onProgress = (received: number) => setProgress((100 * received) / pattern.pdfBytes);
    assertSignedIn(shelf.userId);
    await shelf.change(
      shelf
        .download(name, pdfPath(patternId), { bytes: pattern.pdfBytes, onProgress })
        .then(() => Promise.all(outdated.map(shelf.remove))),
    );
  } finally {
    setProgress(undefined);
  }
}

/** Puts this version's PDF and the viewer on the device, unless they are there. */
export async function savePdf(
  userId: string,
  pattern: Pick<OwnedPattern, 'patternId' | 'version'>,
): Promise<void> {
  const shelf = await shelfOf(userId);
  const needed = !shelf.names().includes(pdfName(pattern));
  await Promise.all([
    needed && shared(`${userId}/${pattern.patternId}`, () => download(shelf, pattern.patternId)),
    saveViewer(shelf),
  ]);
}

export const hasPdf = (names: string[], pattern: Pick<OwnedPattern, 'patternId' | 'version'>) =>
  names.includes(pdfName(pattern));

export async function removePdf(userId: string, patternId: string): Promise<void> {
  const shelf = await shelfOf(userId);
  await shelf.change(Promise.all(filesOfPattern(shelf.names(), patternId, '.pdf').map(shelf.remove)));
}
