import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLogger } from './logger';

test('a logged error keeps its query and code, and none of the values', () => {
  const lines = [];
  const log = createLogger('error', { write: (line) => lines.push(line) });
  const refusal = Object.assign(new Error('invalid input syntax for type uuid: "secret"'), {
    code: '22P02',
    detail: 'Failing row contains (secret)',
  });
  const failed = new DrizzleQueryError('select $1', ['secret\n    at secret'], refusal);
  log.error({ err: failed }, 'A request failed');
  log.error(failed);
  log.error({ err: new Error('4242 4242 4242 4242 at smtp://shop:secret@mail.example.com') });

  expect(lines[0]).toMatch(/select \$1.*22P02/);
  expect(lines.join()).not.toMatch(/secret|4242 4242/);
});
