import type { Ref } from 'react';

// What the app and the viewer page say to each other.

export type PdfView = { page: number; zoom: number };

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

export type ToViewer =
  /** `file` is a local address. A browser's frame swaps it for the bytes. */
  | ({ type: 'open'; file: string | ArrayBuffer; background: string } & PdfView)
  | { type: 'zoom'; zoom: number }
  | { type: 'page'; page: number };

export type FromViewer =
  { type: 'ready' | 'damaged' | 'crashed' } | ({ type: 'view'; pages: number } & PdfView);

export type FrameProps = {
  /** The viewer page's local address. */
  viewer: string;
  onMessage: (message: FromViewer) => void;
  ref: Ref<{ send: (message: ToViewer) => void }>;
};
