import { zoneOfState, type ShippingZone } from './states';

export const FREE_SHIPPING_CENTS = 7_500;

export const SHIPPING_METHODS = ['standard', 'express'] as const;
export type ShippingMethod = (typeof SHIPPING_METHODS)[number];

/** Every zone has a standard rate. Express is null where the shop does not offer it. */
export type ShippingRates = Record<ShippingZone, { standard: number; express: number | null }>;
type ShippingOption = { method: ShippingMethod; cents: number };

export const centsToFreeShipping = (subtotalCents: number) =>
  Math.max(0, FREE_SHIPPING_CENTS - subtotalCents);

/** The methods on offer to a state. With no state yet, they are estimated for the contiguous US. */
export function shippingOptions(
  rates: ShippingRates,
  subtotalCents: number,
  state?: string,
): ShippingOption[] {
  const zone = state ? zoneOfState(state) : 'contiguous';
  const { standard, express } = rates[zone];
  const isFree = zone === 'contiguous' && centsToFreeShipping(subtotalCents) === 0;
  const options: ShippingOption[] = [{ method: 'standard', cents: isFree ? 0 : standard }];
  return express === null ? options : [...options, { method: 'express', cents: express }];
}
