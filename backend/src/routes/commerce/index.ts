import type { Context } from '../../context';
import type { Route } from '../route';

export async function commerceRoutes(_context: Context): Promise<Route[]> {
  return [];
}
