import { createContext } from 'react';

/** Told of each keystroke in the fields beneath it, so that a sheet can ask before it throws text away. */
export const TypingContext = createContext(() => {});
