// The shared formatting rules, bound to this phone's locale and clock.
import { formatDay, formatMoney, localDayOf } from '@household-budget/entities';
import { locale } from './platform/locale';

export { locale };

export const today = () => localDayOf(new Date());

export const money = (minor, currency, options) => formatMoney(minor, currency, { locale, ...options });

export const day = (value, options) => formatDay(value, { today: today(), locale, ...options });
