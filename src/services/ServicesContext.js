import { createContext, useContext } from 'react';

/** Holds the platform services that the entry point passes to App. See docs/architecture.md. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
