export const plural = (count: number, noun: string) => (count === 1 ? noun : `${noun}s`);

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${plural(count, noun)}`;

/** "Size M", but "Adult" and "One size" stand alone. */
export const sizeName = (size: string) => (/[a-z]{3}/.test(size) ? size : `Size ${size}`);
