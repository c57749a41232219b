import { createContext, useContext } from 'react';

/** Holds the result of `createFormatter` for the user's locale settings, time zone and date. */
export const FormatterContext = createContext(null);

/** @returns {object} The current formatter. It changes at midnight and with the time zone. */
export const useFormatter = () => useContext(FormatterContext);
