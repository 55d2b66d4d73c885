import { getLocales } from 'expo-localization';

export const locale = getLocales()[0].languageTag;

export const localCurrency = getLocales()[0].currencyCode;
