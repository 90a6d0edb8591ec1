import type { AttemptOutcome, OrderBody, Receipt } from '@yarn-shop/core/api/orders';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ApiError } from '../services/http';
import { askAboutPayment, postOrder } from '../services/orders';
import { queryClient } from '../services/queryClient';
import { readJson, removeKey, writeJson } from '../storage/json';
import { userKey } from '../storage/keys';
import { useSession } from './session';
import { messageOf, showToast } from './toast';

type PaymentState = {
  /** While it is `unknown` the card may have been charged, so no new payment starts. */
  phase: 'idle' | 'sending' | 'unknown';
  receipt?: Receipt;
  problem?: string;
};
type Ending = Pick<PaymentState, 'receipt' | 'problem'>;

const ASK_EVERY_MS = 3_000;

export const usePayment = create<PaymentState>(() => ({ phase: 'idle' }));

/** Holds the idempotency key of a payment with no answer yet, and nothing of the card. */
const slot = (userId: string) => userKey(userId, 'payment');
const isSignedIn = (userId: string) => useSession.getState().user?.id === userId;

async function finish(userId: string, ending: Ending) {
  // A key left behind is only asked about once more.
  await removeKey(slot(userId)).catch(() => {});
  if (!isSignedIn(userId)) return;
  usePayment.setState({ phase: 'idle', ...ending }, true);
  void queryClient.invalidateQueries();
}

function endingOf(outcome: AttemptOutcome): Ending | undefined {
  if (outcome.status === 'paid') return { receipt: outcome };
  return outcome.status === 'declined' || outcome.status === 'voided'
    ? { problem: outcome.message }
    : undefined;
}

/** Asks until the server knows. After a sign-out the key waits on the device for that account's return. */
async function askUntilKnown(userId: string, key: string): Promise<Ending | undefined> {
  while (isSignedIn(userId)) {
    usePayment.setState({ phase: 'unknown' }, true);
    const ending = await askAboutPayment(key).then(endingOf, () => undefined);
    if (ending) {
      await finish(userId, ending);
      return ending;
    }
    await new Promise((wake) => setTimeout(wake, ASK_EVERY_MS));
  }
  return undefined;
}

/** Only a refusal proves that nothing was charged. Silence and server errors prove nothing. */
const refusal = (error: unknown): Ending | undefined =>
  error instanceof ApiError && error.status >= 400 && error.status < 500 && error.code !== 'unexpected'
    ? { problem: error.message }
    : undefined;

/** Runs `prepare`, then buys the server's cart. The outcome arrives in `usePayment`. */
export async function pay(body: OrderBody, prepare: () => Promise<void>): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId || usePayment.getState().phase !== 'idle') return;
  usePayment.setState({ phase: 'sending' }, true);
  const key = randomUUID();
  try {
    await prepare();
    await writeJson(slot(userId), key);
  } catch (error) {
    return finish(userId, { problem: `${messageOf(error)} You were not charged.` });
  }
  if (!isSignedIn(userId)) return;
  const ending = await postOrder(key, body).then(
    (receipt) => (receipt.order ? { receipt } : undefined),
    refusal,
  );
  await (ending ? finish(userId, ending) : askUntilKnown(userId, key));
}

/** Picks up a payment that was unanswered when the app closed or the account signed out. */
export async function resumePayment(userId?: string): Promise<void> {
  usePayment.setState({ phase: 'idle' }, true);
  const key = userId && (await readJson<string>(slot(userId)));
  if (!userId || !key) return;
  const { receipt, problem } = (await askUntilKnown(userId, key)) ?? {};
  if (!isSignedIn(userId)) return;
  if (receipt) showToast(`Your payment went through. Order ${receipt.order.number} is placed.`);
  if (problem) showToast(problem, { tone: 'error' });
}

export const clearPaymentProblem = () => usePayment.setState({ problem: undefined });
