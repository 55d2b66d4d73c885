import { formatDay, formatRange, isGivingYear, partsOf } from '@household-budget/entities';

export const IN_KIND = 'Goods and payroll';

export const kindName = (kindId, find) => find(kindId)?.name ?? 'No kind';

export const kindsOf = ({ parts }, find) =>
  [...new Set(parts.map(({ kindId }) => kindName(kindId, find)))].join(', ');

/** Both ends in full, even for a calendar year. */
export const datesOf = ({ from, to }, locale) =>
  `${formatDay(from, { locale })} – ${formatDay(to, { locale })}`;

/** "2026", "2026–27", or the dates of a range that is no giving year. */
export function rangeName(range, { givingYearStart }, locale) {
  if (!isGivingYear(range, givingYearStart)) return formatRange(range.from, range.to, { locale });
  const [first, last] = [range.from, range.to].map((day) => partsOf(day).year);
  return first === last ? String(first) : `${first}–${String(last).slice(2)}`;
}
