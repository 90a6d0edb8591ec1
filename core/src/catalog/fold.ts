/** Lower case with no accents or apostrophes, so that "Crème" and "creme" are one word. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
