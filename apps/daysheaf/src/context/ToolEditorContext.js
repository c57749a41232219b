import { createContext, useContext } from 'react';

export const ToolEditorContext = createContext(null);

/** @returns {() => void} Opens the sheet that pins and reorders tools. */
export const useToolEditor = () => useContext(ToolEditorContext);
