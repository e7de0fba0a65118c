import { lazy, Suspense } from 'react';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { Spinner } from './components/feedback/Spinner';

/** The component that a module exports as `name`, loaded when it is first rendered. */
export const lazyScreen = (load, name) => lazy(() => load().then((module) => ({ default: module[name] })));

/** A navigator's `screenLayout`: a spinner while a lazy screen loads, and an error boundary around it. */
export const withScreenBoundary = ({ children }) => (
  <ErrorBoundary>
    <Suspense fallback={<Spinner />}>{children}</Suspense>
  </ErrorBoundary>
);
