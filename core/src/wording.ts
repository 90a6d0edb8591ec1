export const capital = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export const plural = (count: number, noun: string) => (count === 1 ? noun : `${noun}s`);

/** Formatting by locale is slow enough to show in a tap, so it is kept for numbers that need a comma. */
export const counted = (count: number, noun: string) =>
  `${count < 1_000 ? count : count.toLocaleString('en-US')} ${plural(count, noun)}`;

/** "Size M", but "Adult" and "One size" stand alone. */
export const sizeName = (size: string) => (/[a-z]{2}/.test(size) ? size : `Size ${size}`);
