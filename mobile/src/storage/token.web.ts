// A browser has no keychain; the origin's own storage is the nearest thing.
const KEY = 'session.token';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token: string) => localStorage.setItem(KEY, token);
export const eraseToken = async () => localStorage.removeItem(KEY);
