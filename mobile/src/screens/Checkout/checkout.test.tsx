import { quoteFor } from '@yarn-shop/core/commerce/quote';
import { variantEntry } from '@yarn-shop/core/commerce/cart';
import { orderLines } from '@yarn-shop/core/commerce/order';
import { goods, rates } from '@yarn-shop/core/commerce/testing/carts';
import { renderApp } from '../../testing/renderApp';
import { refusal, USER } from '../../testing/standIn';

const HAT = variantEntry(goods('hat-digital', 650, { type: 'pattern', title: 'Test Hat', stock: null }), 1);
const totals = quoteFor([HAT], rates, 'standard');
const order = {
  ...totals,
  id: 'order-1',
  number: 1001,
  status: 'paid',
  items: orderLines([HAT], 0),
  refundedCents: 0,
  createdAt: USER.createdAt,
};

function seed(shop) {
  shop.on('GET /cart', () => ({ items: [HAT.item], entries: [HAT] }));
  shop.on('POST /cart/quote', () => ({ ...totals, entries: [HAT], shortages: [], ownedPatternIds: [] }));
  shop.on('GET /addresses', () => ({ items: [] }));
  shop.on('GET /orders/:id', () => order);
}

async function pay(app) {
  const typed = { 'Card number': '4242 4242 4242 4242', 'Expiry date': '1299', 'Security code': '737' };
  for (const [label, text] of Object.entries(typed))
    app.fireEvent.changeText(await app.screen.findByLabelText(label), text);
  await app.press('pay');
}

const keysSent = ({ calls }) =>
  calls.filter(({ route }) => route === 'POST /orders').map(({ headers }) => headers['Idempotency-Key']);

test('a decline is shown, and the next try goes under a new key', async () => {
  const app = await renderApp('/checkout', { seed });
  app.shop.on('POST /orders', () => Promise.reject(refusal(402, 'card_declined', 'Your card was declined.')));
  await pay(app);
  await app.screen.findByText('Your card was declined.');

  app.shop.on('POST /orders', () => ({ order, pointsEarned: 6, libraryEntries: [] }));
  await pay(app);
  await app.screen.findByText('Order 1001 is paid. You earned 6 points.');
  expect(new Set(keysSent(app.shop)).size).toBe(2);
});

test('a payment with no answer is asked about by its key after a restart, and never sent again', async () => {
  let app = await renderApp('/checkout', { seed });
  app.shop.on('POST /orders', () => Promise.reject(refusal(504, 'payment_unknown')));
  app.shop.on('POST /orders/attempts/:id', () => ({ status: 'pending' }));
  await pay(app);
  await app.screen.findByTestId('payment-unknown');
  expect(JSON.stringify(device.modules.storage.__INTERNAL_MOCK_STORAGE__)).not.toMatch(/4242 ?4242/);

  app = await app.restart('/checkout');
  await app.screen.findByTestId('payment-unknown');
  expect(app.screen.getByTestId('pay').props.accessibilityState.disabled).toBe(true);
  const [key] = keysSent(app.shop);
  app.shop.on(`POST /orders/attempts/${key}`, () => ({
    status: 'paid',
    order,
    pointsEarned: 6,
    libraryEntries: [],
  }));
  await app.screen.findByText('Thank you');
  expect(keysSent(app.shop)).toEqual([key]);
});

test('nothing is paid when another device has changed the cart', async () => {
  const app = await renderApp('/checkout', { seed });
  await app.screen.findByText('Pay $6.50');
  const other = variantEntry({ ...HAT.parts[0], variantId: 'scarf-digital' }, 1);
  app.shop.on('GET /cart', () => ({ items: [other.item], entries: [other] }));
  await pay(app);
  await app.screen.findByText(/changed on another device/);
  expect(keysSent(app.shop)).toEqual([]);
});
