import { part } from './needles';
import { box, clipped, cycle, fill, HEIGHT, line, PAPER, place, WIDTH } from './svg';

/** A printed pattern with its cover picture. */
export function leaflet(subject: string, ground: string): string {
  const frame = box(-WIDTH / 2, -HEIGHT / 2, WIDTH, HEIGHT);
  const page = box(-510, -660, 1020, 1460, 10);
  return (
    part(page, PAPER) +
    fill(page, PAPER) +
    clipped(frame, fill(frame, ground) + subject) +
    line('M-200 676H200', '#5C524A', 16) +
    line('M-120 730H120', '#B7956C', 9)
  );
}

/** A bundle laid out on the table: its leaflet, its yarns in front, and its notions beside them. */
export function flatLay(pattern: string, yarns: string[], notions: string[]): string {
  const spots = [
    [280, -270, 6],
    [-235, 330, -8],
    [15, 350, 4],
  ] as const;
  const besides = [
    [275, 130],
    [290, 410],
  ] as const;
  return (
    place(-125, -215, pattern, -5, 0.5) +
    besides.map(([x, y], n) => place(x, y, notions.at(n ? -1 : 0) ?? '', 0, 0.28)).join('') +
    spots.map(([x, y, turn], n) => place(x, y, cycle(yarns, n), turn, 0.44)).join('')
  );
}
