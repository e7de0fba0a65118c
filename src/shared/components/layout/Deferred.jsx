import { useDeferredValue } from 'react';

/**
 * Draws what `render` gives in a later frame, in slices, so that it never holds up what is seen first.
 * It takes a function, since that also puts off loading the modules that it names.
 */
export const Deferred = ({ render }) => (useDeferredValue(true, false) ? render() : null);
