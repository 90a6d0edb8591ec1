import type { TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Keyboards and autofill hints, to spread into a field. */
export const EMAIL = { ...verbatim, inputMode: 'email', autoComplete: 'email' } satisfies TextInputProps;
export const CURRENT_PASSWORD = {
  ...verbatim,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;
export const NEW_PASSWORD = {
  ...CURRENT_PASSWORD,
  autoComplete: 'new-password',
  hint: '8 characters or more.',
} as const;
