// A day is a `YYYY-MM-DD` string with no time zone, so days compare and sort as text.
// The arithmetic runs in UTC, where every day has the same length.
const DAY_MS = 86_400_000;

const pad = (number, length) => String(number).padStart(length, '0');

export const dayOf = (year, month, dayOfMonth) => `${pad(year, 4)}-${pad(month, 2)}-${pad(dayOfMonth, 2)}`;

export const partsOf = (day) => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  dayOfMonth: Number(day.slice(8, 10)),
});

const daysInMonth = (year, month) => (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS;

export function isDay(text) {
  if (typeof text !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const { year, month, dayOfMonth } = partsOf(text);
  return month >= 1 && month <= 12 && dayOfMonth >= 1 && dayOfMonth <= daysInMonth(year, month);
}

/** The day that a Date falls on in the device's time zone. */
export const localDayOf = (date) => dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** A Date on `day` in the device's time zone. Noon by default, clear of daylight-saving changes. */
export function localDateOf(day, hour = 12) {
  const { year, month, dayOfMonth } = partsOf(day);
  return new Date(year, month - 1, dayOfMonth, hour);
}

export function addDays(day, count) {
  const date = new Date(Date.parse(day) + count * DAY_MS);
  return dayOf(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** The same day of the month, or the last day of a month that is too short. */
export function addMonths(day, count) {
  const { year, month, dayOfMonth } = partsOf(day);
  const months = year * 12 + month - 1 + count;
  const [newYear, newMonth] = [Math.floor(months / 12), (months % 12) + 1];
  return dayOf(newYear, newMonth, Math.min(dayOfMonth, daysInMonth(newYear, newMonth)));
}

/** The calendar month that holds `day`, both ends included. */
export function monthOf(day) {
  const { year, month } = partsOf(day);
  return { from: dayOf(year, month, 1), to: dayOf(year, month, daysInMonth(year, month)) };
}
