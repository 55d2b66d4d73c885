import CURRENCY_OF_COUNTRY from 'country-to-currency';

// Chromium on Linux can report "en-US@posix", which Intl refuses.
export const locale = navigator.language.split('@')[0];

const { region = 'US' } = new Intl.Locale(locale).maximize();

/** Browsers do not tell, so it is that of the locale's country. */
export const localCurrency = CURRENCY_OF_COUNTRY[region];
