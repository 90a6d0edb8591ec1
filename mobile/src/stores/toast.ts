import { create } from 'zustand';

export type Toast = {
  message: string;
  tone?: 'plain' | 'error';
  action?: { label: string; onPress: () => void };
};

export const useToast = create<Toast | null>(() => null);

export const showToast = (message: string, options: Omit<Toast, 'message'> = {}) =>
  useToast.setState({ message, ...options }, true);
export const hideToast = () => useToast.setState(null, true);

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';
export const showError = (error: unknown) => showToast(messageOf(error), { tone: 'error' });
