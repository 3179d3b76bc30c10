import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);
export const ServicesContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}

export function useServices() {
  return useContext(ServicesContext);
}
