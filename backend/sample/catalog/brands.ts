import { HOUSE_LABEL, type Label } from '../art/skeins';

export const HOUSE = 'Heddle & Hank';

/** The sample's brands, all invented, with the colours of their labels. */
export const BRANDS = {
  [HOUSE]: HOUSE_LABEL,
  'Tarnwick Mill': { paper: '#C9A877', ink: '#4A3520' },
  'Moth & Medlar': { paper: '#33302F', ink: '#DDBF8A' },
  'Atelier Brumélie': { paper: '#F5E6E0', ink: '#8A4B55' },
  'Saltmarrow Fibres': { paper: '#DFE8E4', ink: '#2F5C5C' },
  'Pipkin Lane': { paper: '#FFFDF8', ink: '#C2553C' },
  'Burrowby Woodworks': { paper: '#C9A877', ink: '#4A3520' },
  'Quillon & Tack': { paper: '#33302F', ink: '#DDBF8A' },
} satisfies Record<string, Label>;

export type Brand = keyof typeof BRANDS;
