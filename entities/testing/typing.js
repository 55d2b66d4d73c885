import * as fc from 'fast-check';

export const LOCALES =
  `en-US en-GB en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CA es-ES es-MX pt-PT pt-BR pl-PL sv-SE
  ru-RU tr-TR ar-EG ar-MA fa-IR ur-PK he-IL bn-BD my-MM th-TH ja-JP zh-CN ko-KR`.split(/\s+/);

export const anyLocale = fc.constantFrom(...LOCALES);

export const anyCurrency = fc.constantFrom('USD', 'EUR', 'CHF', 'INR', 'EGP', 'XOF', 'JPY', 'KWD', 'BHD');

/** Any text at all, or a jumble of the pieces that a parser gives meaning to. */
export const noisyText = (pieces, joiner = '') =>
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...pieces), { maxLength: 14 }).map((parts) => parts.join(joiner)),
  );

/** Runs a property with a fixed seed. The last argument is the assertion. */
export const check = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 400 });
