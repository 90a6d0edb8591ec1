import { DEFAULT_TEXT_SIZE } from '@yarn-shop/core/project/limits';
import type { View } from '@yarn-shop/core/project/project';

export type ReaderView = Omit<View, 'lastTab' | 'lastOpenedAt'>;

export const FIRST_VIEW: ReaderView = {
  readScroll: 0,
  readAnchorLineId: null,
  textSize: DEFAULT_TEXT_SIZE,
  showAllSizes: false,
  showPdf: false,
  pdfPage: 1,
  pdfZoom: 1,
  pdfRuler: null,
};
