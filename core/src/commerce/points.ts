/** One point for each whole dollar of goods that the customer paid for and kept. */
export const pointsFor = (goodsCents: number) => Math.floor(goodsCents / 100);
