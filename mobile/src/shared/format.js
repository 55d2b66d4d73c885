// The shared formatting rules, bound to this phone's locale and clock.
import { formatDay, formatMoney, localDayOf } from '@household-budget/entities';
import { locale } from './platform/locale';

export { locale };

export const today = () => localDayOf(new Date());

export const money = (minor, currency, options) => formatMoney(minor, currency, { locale, ...options });

export const day = (value, options) => formatDay(value, { today: today(), locale, ...options });

/** Never "Today" or "Yesterday". */
export const plainDay = (value) => day(value, { relative: false });

/** Those of `facts` that are there, on one line. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');
