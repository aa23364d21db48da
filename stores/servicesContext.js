import { createContext, use } from 'react';

/** Holds the result of `createServices`. */
export const ServicesContext = createContext(null);

/** @returns {import('../services/createServices').Services} */
export function useServices() {
  return use(ServicesContext);
}
