import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {object} The services that the entry point passed to `createApp`. */
export const useServices = () => useContext(ServicesContext);
