import type { Context } from '../../context';
import { deleteEndedCounts } from '../../repositories/rate-counts';
import type { Route } from '../route';
import { authRoutes } from './auth';
import { profileRoutes } from './profile';

export async function accountRoutes(context: Context): Promise<Route[]> {
  context.every(15 * 60_000, 'Clearing old rate limits', () => deleteEndedCounts(context.db));
  return [...authRoutes(context), ...profileRoutes(context)];
}
