/** A browser numbers the clicks of a double click itself, at the speed set in the system. */
export const followsAtOnce = (click: MouseEvent) => click.detail > 1;
