import { formatMonth, monthOf, monthsWithin } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { locale, money } from '../../shared/format.js';
import { BarChart } from '../../shared/ui/charts/index.js';
import { Card, Loaded } from '../../shared/ui/index.js';
import { useMonthlySums } from './hooks.js';

const [FEWEST, MOST] = [3, 13];

function Bars({ title, filter, months }) {
  const navigation = useNavigation();
  const { currency } = filter;
  const barOf = (month, sums) => {
    const value = sums.find(({ key }) => key === monthOf(month.from).from)?.minor ?? 0;
    return {
      value,
      label: formatMonth(month.from, { locale, style: months.length > 6 ? 'narrow' : 'short' }),
      description: `${formatMonth(month.from, { locale })}: ${money(value, currency)}`,
      onPress: () => navigation.push('Entries', { ...filter, ...month }),
    };
  };
  return (
    <Card icon="🗓️" title="By month">
      <Loaded query={useMonthlySums(filter)}>
        {(sums) => (
          <BarChart
            summary={`${title} in ${currency} by month`}
            bars={months.map((month) => barOf(month, sums))}
          />
        )}
      </Loaded>
    </Card>
  );
}

/** A bar for each month of the period, when it has a few. `filter` names one currency. */
export function ByMonth({ title, filter }) {
  const months = monthsWithin(filter);
  return months.length >= FEWEST && months.length <= MOST && <Bars {...{ title, filter, months }} />;
}
