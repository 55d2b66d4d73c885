import { useSyncExternalStore } from 'react';

export const useObservable = ({ subscribe, get }) => useSyncExternalStore(subscribe, get);
