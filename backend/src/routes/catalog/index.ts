import type { Context } from '../../context';
import type { Route } from '../route';
import { libraryRoutes } from './library';
import { mediaRoute } from './media';

export async function catalogRoutes(context: Context): Promise<Route[]> {
  return [mediaRoute(context), ...libraryRoutes(context)];
}
