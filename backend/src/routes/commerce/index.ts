import type { Context } from '../../context';
import { loadProcessor } from '../../payments/load';
import { finishRefunds } from '../../services/refunds';
import { settleAbandoned } from '../../services/settlement';
import type { Route } from '../route';
import { addressRoutes } from './addresses';
import { cartRoutes } from './cart';
import { orderRoutes } from './orders';
import { staffMoneyRoutes } from './staff';

const RECOVERY_EVERY_MS = 5_000;

export async function commerceRoutes({ config, db, log, every }: Context): Promise<Route[]> {
  const till = { db, log, processor: await loadProcessor(config) };
  every(RECOVERY_EVERY_MS, 'Settling payments', () => settleAbandoned(till));
  every(RECOVERY_EVERY_MS, 'Finishing refunds', () => finishRefunds(till));
  return [...cartRoutes(db), ...orderRoutes(till), ...addressRoutes(db), ...staffMoneyRoutes(till)];
}
