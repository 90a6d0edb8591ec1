import type { ReactNode } from 'react';

/** On a phone the stack freezes hidden screens itself, and they keep their size. */
export const FreezeHidden = ({ children }: { hidden: boolean; children: ReactNode }) => children;
