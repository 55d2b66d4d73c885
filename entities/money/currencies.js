import iso4217 from 'currency-codes/data.js';

// Metals, test codes and units of account: nobody keeps a household account in these.
const NOT_MONEY = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;
// Listed for a country beside the money that its people use.
const NOT_EVERYDAY = new Set(['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'SVC', 'USN', 'UYI', 'UYW']);
const MISSING_FROM_LIBRARY = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

export const CURRENCIES = [...iso4217, ...MISSING_FROM_LIBRARY]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code) => decimalsByCode.has(code);

/** The currency of a country, by its English name. */
export function currencyOfCountry(name) {
  const isNamed = (country) => `${country} `.toLowerCase().startsWith(`${name} `.toLowerCase());
  return iso4217.find(
    ({ code, countries }) => !NOT_EVERYDAY.has(code) && isCurrency(code) && countries.some(isNamed),
  )?.code;
}

export const decimalsOf = (currency) => decimalsByCode.get(currency);
