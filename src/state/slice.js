import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * @typedef {object} Services Everything that state takes from outside.
 * @property {() => number} now The clock
 * @property {ReturnType<typeof import('@/storage/jsonRows').openJsonRows>} storage
 * @property {import('@/storage/keptFiles').KeptFiles} keptFiles
 * @property {import('@/storage/keptFiles').KeptFiles} keptDetails Their workouts' details, which can be built again
 * @property {import('@/sources/contracts').HealthSource} health
 * @property {import('@/sources/contracts').WeatherSource} weather
 * @property {import('@/sources/contracts').WatchLink} watch
 * @property {import('@/sources/contracts').LocationSource} location
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);

/**
 * A store for one subject, made on first use, once for each set of services.
 * @param {(services: Services, set: Function, get: Function) => object} create Gives its values and actions
 * @returns A getter of the store, for code outside React, and a hook that takes a selector
 */
export function defineSlice(create) {
  const stores = new WeakMap();
  function getStore(services) {
    if (!stores.has(services)) {
      stores.set(
        services,
        createStore((set, get) => create(services, set, get)),
      );
    }
    return stores.get(services);
  }
  const useSlice = (selector) => useStore(getStore(useServices()), selector);
  return [getStore, useSlice];
}
