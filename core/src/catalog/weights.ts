import { squeezed, WEIGHT_ALIASES, WEIGHTS, type Weight } from './terms';

const WEIGHT_BY_NAME = new Map<string, Weight>(
  WEIGHTS.flatMap((weight, standardNumber) =>
    [weight, String(standardNumber), ...WEIGHT_ALIASES[weight]].map(
      (name) => [squeezed(name), weight] as const,
    ),
  ),
);

/** Reads "DK", "8 ply", "Light" or the standard's "3" as the one weight that they all name. */
export function parseWeight(name: string): Weight | undefined {
  return WEIGHT_BY_NAME.get(squeezed(name).replace(/weight$/, ''));
}
