import { lazy, Suspense } from 'react';
import { FaultFence } from './components/FaultFence';
import { Waiting } from './components/Waiting';

/** The component that a module exports as `name`, loaded when it is first drawn. */
export const lazyScreen = (load, name) => lazy(() => load().then((module) => ({ default: module[name] })));

/** A navigator's `screenLayout`: waits for a lazy screen, and keeps its faults to itself. */
export const fencedScreen = ({ children }) => (
  <FaultFence>
    <Suspense fallback={<Waiting />}>{children}</Suspense>
  </FaultFence>
);
