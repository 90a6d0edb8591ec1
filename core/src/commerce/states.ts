export const STATE_NAMES: Record<string, string> = {
  AL: 'Alabama',
  AK: 'Alaska',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  DC: 'District of Columbia',
  FL: 'Florida',
  GA: 'Georgia',
  HI: 'Hawaii',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  IA: 'Iowa',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  ME: 'Maine',
  MD: 'Maryland',
  MA: 'Massachusetts',
  MI: 'Michigan',
  MN: 'Minnesota',
  MS: 'Mississippi',
  MO: 'Missouri',
  MT: 'Montana',
  NE: 'Nebraska',
  NV: 'Nevada',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NY: 'New York',
  NC: 'North Carolina',
  ND: 'North Dakota',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VT: 'Vermont',
  VA: 'Virginia',
  WA: 'Washington',
  WV: 'West Virginia',
  WI: 'Wisconsin',
  WY: 'Wyoming',
  AS: 'American Samoa',
  GU: 'Guam',
  MP: 'Northern Mariana Islands',
  PR: 'Puerto Rico',
  VI: 'US Virgin Islands',
  FM: 'Federated States of Micronesia',
  MH: 'Marshall Islands',
  PW: 'Palau',
  AA: 'Armed Forces Americas',
  AE: 'Armed Forces Europe',
  AP: 'Armed Forces Pacific',
};

export type ShippingZone = 'contiguous' | 'alaska' | 'hawaii' | 'territories' | 'military';

/** Everywhere outside the contiguous US, with the ZIP codes that belong there. */
const OUTLYING: { states: string[]; zone: ShippingZone; zips: RegExp }[] = [
  { states: ['AK'], zone: 'alaska', zips: /^99[5-9]/ },
  { states: ['HI'], zone: 'hawaii', zips: /^(?!96799)96[78]/ },
  { states: ['AS'], zone: 'territories', zips: /^96799/ },
  { states: ['PR'], zone: 'territories', zips: /^00[679]/ },
  { states: ['VI'], zone: 'territories', zips: /^008/ },
  { states: ['GU', 'MP', 'FM', 'MH', 'PW'], zone: 'territories', zips: /^969/ },
  { states: ['AA'], zone: 'military', zips: /^340/ },
  { states: ['AE'], zone: 'military', zips: /^09[0-8]/ },
  { states: ['AP'], zone: 'military', zips: /^96[2-6]/ },
];

const outlyingState = (state: string) => OUTLYING.find(({ states }) => states.includes(state));

export const zoneOfState = (state: string): ShippingZone => outlyingState(state)?.zone ?? 'contiguous';

/** False when a Honolulu ZIP comes with a mainland state, say, which would ship free by mistake. */
export const zipFitsState = (zip: string, state: string) =>
  OUTLYING.find(({ zips }) => zips.test(zip)) === outlyingState(state);

const letters = (text: string) => text.toUpperCase().replace(/[\s.,'ʻ‘’]/g, '');

const OTHER_NAMES: Record<string, string> = {
  WASHINGTONDC: 'DC',
  VIRGINISLANDS: 'VI',
  USVI: 'VI',
  MICRONESIA: 'FM',
};

/** The postal code for "ny", "N.Y." or "New York". */
export function stateCode(typed: string): string | undefined {
  const wanted = letters(typed);
  const match = Object.entries(STATE_NAMES).find(
    ([code, name]) => code === wanted || letters(name) === wanted,
  );
  return match?.[0] ?? OTHER_NAMES[wanted];
}
