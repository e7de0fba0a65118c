import { useReducedMotion } from './useReducedMotion';

/** The options of every tab's stack. Screens draw their own titles. */
export const useStackOptions = () => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
});
