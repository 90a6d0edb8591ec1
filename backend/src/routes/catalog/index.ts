import type { Context } from '../../context';
import type { Route } from '../route';

export async function catalogRoutes(_context: Context): Promise<Route[]> {
  return [];
}
