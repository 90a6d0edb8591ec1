import type { Address } from '@yarn-shop/core/api/address';

export const longDate = (instant: string) =>
  new Date(instant).toLocaleDateString('en-US', { year: 'numeric', month: 'long', day: 'numeric' });

export const postalLines = ({ line1, line2, city, state, zip }: Address) =>
  [line1, line2, `${city}, ${state} ${zip}`].filter(Boolean).join('\n');
