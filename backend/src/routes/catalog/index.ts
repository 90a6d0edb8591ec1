import type { Context } from '../../context';
import type { Route } from '../route';
import { libraryRoutes } from './library';
import { mediaRoute } from './media';
import { productRoutes } from './products';

export async function catalogRoutes(context: Context): Promise<Route[]> {
  return [...(await productRoutes(context)), mediaRoute(context), ...libraryRoutes(context)];
}
