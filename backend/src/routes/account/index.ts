import type { Context } from '../../context';
import type { Route } from '../route';

export async function accountRoutes(_context: Context): Promise<Route[]> {
  return [];
}
