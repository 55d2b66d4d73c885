import { createContext } from 'react';

export const StoreContext = createContext(null);

export const DirectoryContext = createContext(null);

/** Every query about the signed-in person starts with this, so that signing out can drop them all. */
export const STORE_KEY = 'store';
