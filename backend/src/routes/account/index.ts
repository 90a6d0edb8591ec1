import type { Context } from '../../context';
import { deleteEndedCounts } from '../../repositories/rate-counts';
import type { Route } from '../route';
import { authRoutes } from './auth';
import { profileRoutes } from './profile';

export function accountRoutes(context: Context): Route[] {
  context.jobs.every(15 * 60_000, 'Clearing old rate limits', () => deleteEndedCounts(context.db));
  return [...authRoutes(context), ...profileRoutes(context)];
}
