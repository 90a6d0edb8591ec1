import { cart, cartBody, quote, quoteBody } from '@yarn-shop/core/api/cart';
import type { CartItem } from '@yarn-shop/core/commerce/cart';
import { itemsOf } from '@yarn-shop/core/commerce/cart-merge';
import type { Db } from '../../db/open';
import { readCart, writeCart } from '../../repositories/carts';
import { entriesFor, priceCart } from '../../services/pricing';
import { route } from '../route';

export function cartRoutes(db: Db) {
  async function described(items: CartItem[]) {
    const entries = await entriesFor(db, items);
    return { items: itemsOf(entries), entries };
  }

  return [
    route(
      { method: 'get', path: '/cart', summary: 'Read the cart', access: 'user', reply: cart },
      async ({ userId }) => described(await readCart(db, userId)),
    ),
    route(
      {
        method: 'put',
        path: '/cart',
        summary: 'Replace the cart',
        access: 'user',
        body: cartBody,
        reply: cart,
      },
      async ({ userId, body }) => {
        const saved = await described(body.items);
        await writeCart(db, userId, saved.items);
        return saved;
      },
    ),
    route(
      {
        method: 'post',
        path: '/cart/quote',
        summary: 'Price a cart',
        access: 'optional',
        body: quoteBody,
        reply: quote,
      },
      ({ userId, body }) => priceCart(db, body, userId),
    ),
  ];
}
