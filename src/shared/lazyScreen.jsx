import { lazy, Suspense } from 'react';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Spinner } from './components/Spinner';

/** The component that a module exports as `name`, loaded when it is first drawn. */
export const lazyScreen = (load, name) => lazy(() => load().then((module) => ({ default: module[name] })));

/** A navigator's `screenLayout`: waits for a lazy screen, and keeps its faults to itself. */
export const withScreenBoundary = ({ children }) => (
  <ErrorBoundary>
    <Suspense fallback={<Spinner />}>{children}</Suspense>
  </ErrorBoundary>
);
