import { formatPercent, sum } from '@household-budget/entities';
import { StyleSheet, View } from 'react-native';
import { locale, money } from '../../shared/format.js';
import { radius, useTheme } from '../../shared/theme/index.js';
import { DonutChart } from '../../shared/ui/charts/index.js';
import { Disclosure, Row, Text } from '../../shared/ui/index.js';

/** A ring with its legend, for a Card. `rows` are `{ id, minor, title, subtitle, icon, onPress }`, largest first. */
export function Shares({ summary, currency, rows }) {
  const { series } = useTheme().colors;
  // The last colour stands for all the rest. A row that refunds took below zero has no slice.
  const named = series.length - 1;
  const sizes = rows.map((row) => Math.max(0, row.minor));
  const whole = sum(sizes);
  const lines = rows.map(({ id, minor, title, subtitle, icon, onPress }, index) => (
    <Row
      key={id}
      {...{ title, subtitle, icon, onPress }}
      leading={<View style={[styles.key, { backgroundColor: series[Math.min(index, named)] }]} />}
      initial={title}
      value={money(minor, currency)}
      detail={minor > 0 && formatPercent((100 * minor) / whole, { locale, decimals: 0 })}
    />
  ));

  return (
    <>
      {rows.length > 1 && (
        <DonutChart
          summary={`${summary}. The largest is ${rows[0].title}.`}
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
    </>
  );
}

const styles = StyleSheet.create({ key: { width: 6, height: 28, borderRadius: radius.round } });
