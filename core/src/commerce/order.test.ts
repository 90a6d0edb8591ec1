import fc from 'fast-check';
import { expect, test } from 'vitest';
import { variantEntry } from './cart';
import { allThatIsLeft, orderLines, planRefund } from './order';
import { quoteFor } from './quote';
import { anyCart, goods, holds, rates } from './testing/carts';

function orderOf(cart, percent) {
  const quote = quoteFor(cart, { ...rates, tax: { NY: percent } }, 'express', 'NY');
  return { ...quote, items: orderLines(cart, quote.taxCents), shippingRefunded: false };
}

test('refunds in any steps return exactly what was paid, and take back every point', () => {
  const steps = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.boolean()), { maxLength: 12 });
  holds(anyCart, steps, (cart, picks) => {
    let order = orderOf(cart, 8.875);
    let [returned, points] = [0, order.pointsEarned];
    const refund = (scope) => {
      const plan = planRefund(order, scope);
      if (plan.problem) return;
      expect(plan.amountCents).toBeGreaterThanOrEqual(0);
      expect(plan.pointsDelta).toBeLessThanOrEqual(0);
      order = { ...order, items: plan.items, shippingRefunded: plan.shippingRefunded };
      returned += plan.amountCents;
      points += plan.pointsDelta;
    };
    for (const [which, howMany, shipping] of picks) {
      const { line, qty } = order.items[which % order.items.length];
      refund({ lines: [{ line, qty: 1 + (howMany % qty) }], shipping });
    }
    refund(allThatIsLeft(order));
    expect([returned, points]).toEqual([order.totalCents, 0]);
  });
});

test('the points kept are the whole dollars of the goods kept', () => {
  const order = orderOf([variantEntry(goods('wool-moss', 1050), 3)], 10);
  expect(order.pointsEarned).toBe(31);
  expect(planRefund(order, { lines: [{ line: 1, qty: 1 }], shipping: false })).toMatchObject({
    amountCents: 1155,
    pointsDelta: -10,
    isWhole: false,
  });
});

test('refuses a line that is not there, and more than is left when a line is named twice', () => {
  const order = orderOf([variantEntry(goods('wool-moss', 1050), 3)], 0);
  const problem = (...lines) => planRefund(order, { lines, shipping: false }).problem;
  expect(problem({ line: 2, qty: 1 })).toBe('This order has no line 2.');
  expect(problem({ line: 1, qty: 2 }, { line: 1, qty: 2 })).toBe('Line 1 has 3 left to refund.');
});
