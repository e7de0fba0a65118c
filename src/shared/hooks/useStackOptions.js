import { useCalmMotion } from './useCalmMotion';

/** The options of every tab's stack. Screens draw their own titles. */
export const useStackOptions = () => ({
  headerShown: false,
  animation: useCalmMotion() ? 'none' : 'default',
});
