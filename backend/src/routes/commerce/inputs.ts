import { idempotencyKey } from '@yarn-shop/core/api/orders';
import type { Request } from 'express';
import { z } from 'zod';
import { validated } from '../route';

export const uuidParams = z.object({ id: z.uuid().toLowerCase() });

export const keyOf = (req: Request) => validated(idempotencyKey, req.get('Idempotency-Key'));
