import type { Context } from '../../context';
import type { Route } from '../route';

export async function projectRoutes(_context: Context): Promise<Route[]> {
  return [];
}
