import { useQuery } from '@tanstack/react-query';
import type { OwnedPattern } from '@yarn-shop/core/api/library';
import { VIEWER_NAME } from '../../assets/generated/pdfViewer';
import { ApiError } from '../services/http';
import { pdfName } from '../shelf/names';
import { hasPdf, removePdf, savePdf, usePdfProgress } from '../shelf/pdfs';
import { shelfOf, useShelfFiles } from '../shelf/shelf';
import { useUserId } from '../stores/session';

export const CONNECT_TO_DOWNLOAD = 'Connect to download this pattern';

export const isUnreachable = (error: unknown) => error instanceof ApiError && error.status === 0;

/** Whether a pattern's PDF is on the device, and the ways to change that. */
export function usePdfDownload(pattern: OwnedPattern) {
  const userId = useUserId() ?? '';
  return {
    saved: hasPdf(useShelfFiles(), pattern),
    percent: usePdfProgress((progress) => progress[pattern.patternId]),
    save: () => savePdf(userId, pattern),
    remove: () => removePdf(userId, pattern.patternId),
  };
}

/** The local addresses of the PDF and its viewer. The PDF is downloaded first if it is not on the device. */
export function usePdfFiles({ patternId, version }: OwnedPattern) {
  const userId = useUserId() ?? '';
  return useQuery({
    queryKey: ['pdf', userId, patternId, version],
    gcTime: 0,
    staleTime: Infinity,
    async queryFn() {
      await savePdf(userId, { patternId, version });
      const shelf = await shelfOf(userId);
      return {
        viewer: await shelf.address(VIEWER_NAME),
        file: await shelf.address(pdfName({ patternId, version })),
      };
    },
  });
}
