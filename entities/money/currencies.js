import iso4217 from 'currency-codes/data.js';

// Metals, test codes and units of account: nobody keeps a household account in these.
const NOT_MONEY = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;
const MISSING_FROM_LIBRARY = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

export const CURRENCIES = [...iso4217, ...MISSING_FROM_LIBRARY]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code) => decimalsByCode.has(code);

export const decimalsOf = (currency) => decimalsByCode.get(currency);
