import { formatPercent, sum } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { locale, money } from '../../shared/format.js';
import { radius, useTheme } from '../../shared/theme/index.js';
import { DonutChart } from '../../shared/ui/charts/index.js';
import { Card, Disclosure, Figure, Figures, Row, Text } from '../../shared/ui/index.js';

function givingNote({ minor, givingMinor }, currency) {
  if (givingMinor === 0) return null;
  return givingMinor === minor ? '💝 Giving' : `💝 ${money(givingMinor, currency)} is giving`;
}

/** One currency's part of a report. Every figure opens its entries. */
export function Breakdown({ title, by, total }) {
  const navigation = useNavigation();
  const { series } = useTheme().colors;
  const { currency, minor, givingMinor, filter, rows } = total;
  const opens = (entries) => () => navigation.push('Entries', entries);

  // The last colour stands for all the rest. A row that refunds took below zero has no slice.
  const named = series.length - 1;
  const sizes = rows.map((row) => Math.max(0, row.minor));
  const whole = sum(sizes);
  const lines = rows.map((row, index) => (
    <Row
      key={row.id}
      leading={<View style={[styles.key, { backgroundColor: series[Math.min(index, named)] }]} />}
      icon={row.icon}
      initial={row.title}
      title={row.title}
      subtitle={givingNote(row, currency)}
      value={money(row.minor, currency)}
      detail={row.minor > 0 && formatPercent((100 * row.minor) / whole, { locale, decimals: 0 })}
      onPress={opens(row.filter)}
    />
  ));

  return (
    <>
      <Figures>
        <Figure
          label={title}
          value={money(minor, currency, { style: 'code' })}
          tone="primary"
          onPress={opens(filter)}
        />
        {givingMinor !== 0 && (
          <Figure
            label="Of which giving"
            value={money(givingMinor, currency)}
            onPress={opens({ ...filter, givingOnly: true })}
          />
        )}
      </Figures>
      <Card>
        {rows.length > 1 && (
          <DonutChart
            summary={`${title} in ${currency} by ${by}. The largest is ${rows[0].title}.`}
            values={[...sizes.slice(0, named), sum(sizes.slice(named))]}
            size={148}
          >
            <Text variant="strong">{currency}</Text>
          </DonutChart>
        )}
        {lines.slice(0, named)}
        {lines.length > named && (
          <Disclosure label={`${lines.length - named} more`}>{lines.slice(named)}</Disclosure>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ key: { width: 6, height: 28, borderRadius: radius.round } });
