import type { Quote } from '@yarn-shop/core/api/cart';
import type { OrderBody, Receipt } from '@yarn-shop/core/api/orders';
import type { CartItem } from '@yarn-shop/core/commerce/cart';
import { formatCents } from '@yarn-shop/core/commerce/money';
import { orderLines } from '@yarn-shop/core/commerce/order';
import type { Db } from '../db/open';
import type { Draft } from '../db/schema/commerce';
import { HttpError, invalidField, keyReused } from '../errors';
import { OutcomeUnknown } from '../payments/guard';
import type { Card } from '../payments/processor';
import { getAddress } from '../repositories/addresses';
import { attemptsBearingOn, HOLD_MS, holdAttempt, openAttempt } from '../repositories/attempts';
import { lockCart } from '../repositories/carts';
import { takeStock } from '../repositories/goods';
import { priceCart } from './pricing';
import { completeAttempt, failAttempt, outcomeOf, type OpenAttempt, type Till } from './settlement';

/** Keeps one account from being used to try out a list of cards. */
const DECLINES_AN_HOUR = 20;

const stockChanged = (shortages: Quote['shortages']) =>
  new HttpError(409, 'out_of_stock', 'Stock has changed since you filled your cart. You were not charged.', {
    shortages,
  });

const paymentUnknown = () =>
  new HttpError(
    504,
    'payment_unknown',
    'The payment is not confirmed yet. Ask again with the same Idempotency-Key.',
  );

/** Prices the cart afresh, and refuses all that can be refused before a card is tried. */
async function draftOrder(tx: Db, userId: string, items: CartItem[], body: OrderBody): Promise<Draft> {
  if (items.length === 0) throw new HttpError(409, 'cart_empty', 'Your cart is empty.');
  const address = body.addressId ? await getAddress(tx, userId, body.addressId) : body.address;
  const quote = await priceCart(tx, { items, address, shippingMethod: body.shippingMethod });
  const { shippingMethod, subtotalCents, shippingCents, taxCents, totalCents, pointsEarned } = quote;

  if (quote.shortages.length > 0) throw stockChanged(quote.shortages);
  if (quote.needsShipping && !address) throw invalidField('address', 'Enter the address to ship to.');
  if (totalCents !== body.expectedTotalCents) {
    const message = `The total is now ${formatCents(totalCents)}. Check it and pay again. You were not charged.`;
    throw new HttpError(409, 'total_changed', message, { totalCents });
  }
  if (totalCents > 0 && !body.payment) throw invalidField('payment', 'Enter your card details.');

  const amounts = { subtotalCents, shippingCents, taxCents, totalCents, pointsEarned };
  const delivery = {
    shippingMethod,
    address: (quote.needsShipping && address) || null,
    addressId: (quote.needsShipping && body.addressId) || null,
  };
  return { bought: items, order: { items: orderLines(quote.entries, taxCents), ...delivery, ...amounts } };
}

/** Records an attempt and reserves its stock, unless the attempt under some key must be heard from first. */
function beginAttempt(
  db: Db,
  userId: string,
  key: string,
  body: OrderBody,
): Promise<OpenAttempt | { earlierKey: string }> {
  return db.transaction(async (tx) => {
    const items = await lockCart(tx, userId);
    const attempts = await attemptsBearingOn(tx, userId, key);
    const earlier =
      attempts.find((each) => each.key === key) ?? attempts.find(({ status }) => status === 'pending');
    if (earlier) return { earlierKey: earlier.key };
    if (attempts.length >= DECLINES_AN_HOUR) {
      throw new HttpError(429, 'too_many_declines', 'Too many cards were declined. Try again in an hour.');
    }

    const draft = await draftOrder(tx, userId, items, body);
    const id = await openAttempt(tx, userId, key, draft);
    if (!id) return { earlierKey: key };
    // Stock comes last, so that other buyers wait on its rows for as short a time as possible.
    if (!(await takeStock(tx, draft.order.items))) throw stockChanged([]);
    return { id, userId, draft };
  });
}

/** Calls the processor outside any transaction, holding the attempt for as long as that takes. */
async function charge({ db, log, processor }: Till, { id, draft }: OpenAttempt, card: Card) {
  const renewal = setInterval(() => {
    holdAttempt(db, id, HOLD_MS).catch((error: unknown) =>
      log.warn({ err: error }, 'A hold was not renewed'),
    );
  }, HOLD_MS / 3);
  try {
    return await processor
      .charge({ reference: id, amountCents: draft.order.totalCents, card })
      .finally(() => clearInterval(renewal));
  } catch (error) {
    if (!(error instanceof OutcomeUnknown)) throw error;
    log.warn({ reference: id, reason: error.message }, 'A charge gave no answer');
    await holdAttempt(db, id, 0);
    throw paymentUnknown();
  }
}

async function pay(till: Till, attempt: OpenAttempt, card?: Card): Promise<Receipt | undefined> {
  if (attempt.draft.order.totalCents === 0 || !card) return completeAttempt(till.db, attempt, null);
  const result = await charge(till, attempt, card);
  if (result.status === 'paid') return completeAttempt(till.db, attempt, result.paymentRef);
  await failAttempt(till.db, attempt, 'declined', result.message);
  return undefined;
}

/** Buys the customer's cart. Sent again with the same key, it gives the same answer and charges nothing. */
export async function placeOrder(till: Till, userId: string, key: string, body: OrderBody): Promise<Receipt> {
  const attempt = await beginAttempt(till.db, userId, key, body);
  if ('draft' in attempt) {
    const receipt = await pay(till, attempt, body.payment);
    if (receipt) return receipt;
  } else if (attempt.earlierKey !== key) {
    const { status } = await outcomeOf(till, userId, attempt.earlierKey);
    if (status !== 'pending') return placeOrder(till, userId, key, body);
    throw new HttpError(
      409,
      'payment_under_way',
      'An earlier payment is still being confirmed. Check your orders in a minute.',
    );
  }

  const outcome = await outcomeOf(till, userId, key);
  if (outcome.status === 'pending') throw paymentUnknown();
  if (outcome.status !== 'paid') {
    throw new HttpError(
      402,
      outcome.status === 'declined' ? 'card_declined' : 'payment_voided',
      outcome.message,
    );
  }
  const { status: _status, ...receipt } = outcome;
  if (receipt.order.totalCents !== body.expectedTotalCents) throw keyReused();
  return receipt;
}
