// Chromium on Linux can report "en-US@posix", which Intl refuses.
export const locale = navigator.language.split('@')[0];

/** Browsers do not tell. */
export const localCurrency = null;
