const LARGEST_WIDTH = 1080;
const IMAGE_WIDTHS = [160, 320, 480, 720, LARGEST_WIDTH];

/** Images come in a few widths only, so that every cache on the way is shared and bounded. */
export function imageWidthFor(pixels: number): number {
  return IMAGE_WIDTHS.find((width) => width >= pixels) ?? LARGEST_WIDTH;
}
