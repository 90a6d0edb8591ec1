import { part } from './needles';
import { box, clipped, fill, GOLD, HEIGHT, line, PAPER, place, WIDTH } from './svg';

/** A printed pattern with its cover picture. */
export function leaflet(subject: string, ground: string): string {
  const frame = box(-WIDTH / 2, -HEIGHT / 2, WIDTH, HEIGHT);
  const page = box(-510, -660, 1020, 1460, 10);
  return (
    part(page, PAPER) +
    fill(page, PAPER) +
    clipped(frame, fill(frame, ground) + subject) +
    line('M-200 676H200', '#5C524A', 16) +
    line('M-120 730H120', GOLD, 9)
  );
}

/** A bundle laid out on the table: its leaflet, the first of `goods` beside it and the rest in a row below. */
export function flatLay(pattern: string, [first = '', ...rest]: string[]): string {
  const pitch = Math.min(330, 820 / rest.length);
  return (
    place(-135, -195, pattern, -5, 0.5) +
    place(255, -110, first, 4, 0.5) +
    rest
      .map((good, n) => place((n - (rest.length - 1) / 2) * pitch, 385, good, 0, Math.min(0.36, pitch / 720)))
      .join('')
  );
}
