/** Redraws the app's icons, splash and craft tiles: `npx tsx scripts/draw-app-images.ts`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { leaflet } from '../backend/sample/art/flat-lay';
import { grannySquare, waveHat } from '../backend/sample/art/knitwear';
import { frameLoom } from '../backend/sample/art/looms';
import { hook, MATERIALS, needle, onTheNeedle } from '../backend/sample/art/needles';
import { bareBall, hank, HOUSE_LABEL, wound } from '../backend/sample/art/skeins';
import { wheel } from '../backend/sample/art/spinning';
import { box, canvas, fill, picture, place } from '../backend/sample/art/svg';
import type { ColorId } from '../backend/sample/catalog/colors';
import { hex, hexes, prop } from '../backend/sample/catalog/good';

const ICON_SIZE = 1024;
const PAGE = '#FAF7F2';
const { birch, cherry, maple, steel } = MATERIALS;

const target = (name: string) => fileURLToPath(new URL(`../mobile/assets/images/${name}`, import.meta.url));

const mark =
  place(0, 0, needle(maple, 17), 222, 0.98) +
  place(0, 0, needle(maple, 17), 138, 0.98) +
  place(0, 24, wound(prop('madder', 30), 320, 320));

/** Android's launchers may crop an adaptive icon to the middle 61 %, and its splash to a circle. */
const ICONS = [
  { name: 'icon.png', size: 1024, scale: 1, ground: PAGE },
  { name: 'adaptive-icon.png', size: 1024, scale: 0.6 },
  { name: 'splash.png', size: 512, scale: 0.66 },
  { name: 'favicon.png', size: 48, scale: 1.2 },
];

const leaning = (color: ColorId, x: number, turn: number) =>
  place(x, Math.abs(x) * 0.25, hank(prop(color, 22), HOUSE_LABEL), turn, 0.84);

const TILES: Record<string, [ground: string, subject: string]> = {
  yarn: ['#E6D9C3', leaning('indigo', -235, -3) + leaning('ochre', 235, 3) + leaning('madder', 0, 0)],
  patterns: [
    '#E2CFC2',
    place(50, 10, leaflet('', '#D5DCCF'), 7, 0.58) +
      place(-20, -20, leaflet(waveHat(hex('indigo')), '#D9DFDD'), -5, 0.6),
  ],
  knitting: [
    '#E3DFC8',
    place(0, -30, onTheNeedle(hex('moss'), hex('butter')), -8, 1.05) +
      place(230, 290, bareBall(prop('butter', 18), 150)),
  ],
  crochet: [
    '#E8D5C0',
    place(-20, 10, grannySquare(hexes('ochre', 'cloud', 'madder', 'cloud', 'teal')), -10) +
      place(250, 60, hook(steel, hex('madder')), 20, 0.9),
  ],
  weaving: [
    '#D2D6D2',
    place(0, 10, frameLoom(birch, hexes('ochre', 'rust', 'cloud', 'denim', 'indigo')), 0, 0.88),
  ],
  spinning: ['#E0D6D6', place(0, -20, wheel(cherry, prop('heather', 22)), 0, 0.92)],
};

for (const { name, size, scale, ground } of ICONS) {
  const backdrop = ground ? fill(box(0, 0, ICON_SIZE, ICON_SIZE), ground) : '';
  const svg = canvas(backdrop + place(ICON_SIZE / 2, ICON_SIZE / 2, mark, 0, scale), ICON_SIZE, ICON_SIZE);
  const image = sharp(Buffer.from(svg)).resize(size);
  await (ground ? image.removeAlpha() : image).png({ palette: true, dither: 0.3 }).toFile(target(name));
}

// The lowest quarter of a tile stays clear for its caption.
for (const [craft, [ground, subject]] of Object.entries(TILES)) {
  await sharp(Buffer.from(picture(place(0, -95, subject, 0, 0.84), ground)))
    .resize(360)
    .webp({ quality: 74, effort: 6 })
    .toFile(target(`tile-${craft}.webp`));
}
