import bcrypt from 'bcrypt';

const COST = 10;

/** Well formed and of the same cost, and the hash of nothing that anyone knows. */
const NO_SUCH_HASH = bcrypt.genSaltSync(COST).padEnd(60, '.');

export const hashPassword = (password: string) => bcrypt.hash(password, COST);

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export const passwordMatches = (password: string, hash: string | undefined) =>
  bcrypt.compare(password, hash || NO_SUCH_HASH);
