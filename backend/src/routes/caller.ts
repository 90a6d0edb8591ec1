import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

/** Who a rate limit counts against. One IPv6 customer holds a whole subnet, so the subnet is the caller. */
export const caller = (req: Request) => ipKeyGenerator(req.ip ?? '');
