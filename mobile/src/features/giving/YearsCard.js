import { givingByYear, givingTotals } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { BarChart } from '../../shared/ui/charts/index.js';
import { Card, Row } from '../../shared/ui/index.js';
import { describeGroup } from './Breakdowns.js';
import { useRangeName } from './hooks.js';

const MOST_BARS = 6;

/** Every year that has any of these gifts, in each currency. `onRange` gets the year that is tapped. */
export function YearsCard({ gifts, onRange }) {
  const { baseCurrency, givingYearStart } = useDirectory().household;
  const nameOf = useRangeName();
  const totals = givingTotals(gifts, baseCurrency);

  return totals.map(({ currency, gifts: inCurrency }) => {
    const years = givingByYear(inCurrency, givingYearStart).map((year) => ({
      title: nameOf(year.range),
      subtitle: describeGroup(year, currency),
      minor: year.minor,
      onPress: () => onRange(year.range),
    }));
    const barOf = ({ title, minor, onPress }) => ({
      label: title,
      value: minor,
      description: `${title}: ${money(minor, currency)}`,
      onPress,
    });
    return (
      <Card key={currency} icon="📈" title={totals.length > 1 ? `All years in ${currency}` : 'All years'}>
        {years.length > 1 && (
          <BarChart
            summary={`Money given in ${currency} by year`}
            height={80}
            bars={years.slice(0, MOST_BARS).map(barOf).reverse()}
          />
        )}
        {years.map(({ minor, ...row }) => (
          <Row key={row.title} {...row} value={money(minor, currency)} chevron />
        ))}
      </Card>
    );
  });
}
