import { sql } from 'drizzle-orm';
import { withDeadline } from '../deadline';
import type { Db } from './open';

const ANSWER_WITHIN_MS = 5_000;

/** A line that has gone silent gives no error for minutes, hence the deadline. */
export const databaseAnswers = (db: Db): Promise<boolean> =>
  withDeadline(ANSWER_WITHIN_MS, db.execute(sql`select 1`)).then(
    () => true,
    () => false,
  );
