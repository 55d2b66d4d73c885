/** A phone's own navigation bar needs no help. */
export const barOptions = {};

export const screenListeners = undefined;
