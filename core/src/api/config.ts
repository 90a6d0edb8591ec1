import { z } from 'zod';
import { email } from './auth';
import { requiredText } from './common';

export const support = z.object({
  hours: requiredText('the support hours', 200),
  phone: requiredText('a phone number', 40),
  email,
});
export type Support = z.infer<typeof support>;

export const shopConfig = z.object({
  /** Null until staff have set it. */
  support: support.nullable(),
  /** True when the shop holds the sample catalogue and takes only test cards. */
  isSample: z.boolean(),
});
export type ShopConfig = z.infer<typeof shopConfig>;
