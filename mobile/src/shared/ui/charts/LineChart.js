import { StyleSheet, View } from 'react-native';
import { LineChart as Lines } from 'react-native-gifted-charts';
import { space, useTheme } from '../../theme/index.js';
import { Stack } from '../Stack.js';
import { Text } from '../Text.js';
import { BARE, ChartFrame } from './ChartFrame.js';

// Room for the thickness of a line that runs along an edge.
const MARGIN = 3;

/**
 * A line is `{ values, from, tone, dashed, thin }`: one value per step, starting at step `from`.
 * `limit` ({ value, label }) draws a dotted rule, and `labels` are spread along the foot.
 */
export function LineChart({ summary, lines, limit, labels = [], height = 120 }) {
  const { colors } = useTheme();
  const drawn = lines.filter(({ values }) => values.length > 0);
  const steps = Math.max(2, ...drawn.map(({ values, from = 0 }) => from + values.length));
  const rule = limit && { values: Array(steps).fill(limit.value), tone: 'neutral', thin: true, dashed: true };
  const all = rule ? [rule, ...drawn] : drawn;
  const numbers = all.flatMap(({ values }) => values.map(Number));
  const [lowest, highest] = [Math.min(0, ...numbers), Math.max(1, ...numbers)];

  const dataSet = all.map(({ values, from = 0, tone = 'primary', dashed, thin }) => ({
    data: [...Array(from).fill(values[0]), ...values].map((value) => ({ value: Number(value) - lowest })),
    startIndex: from,
    color: colors[tone].bar,
    thickness: thin ? 1 : 3,
    strokeDashArray: dashed ? [5, 4] : undefined,
    hideDataPoints: true,
  }));

  return (
    <View style={styles.chart}>
      {Boolean(limit?.label) && (
        <Text variant="small" tone="muted">
          ┄ {limit.label}
        </Text>
      )}
      <View style={[styles.axis, { borderBottomColor: colors.outline }]}>
        <ChartFrame summary={summary} height={height + 2 * MARGIN}>
          {(width) => (
            // The library does not draw a `dataSet` again when only its values change.
            <Lines
              key={JSON.stringify(dataSet)}
              {...BARE}
              dataSet={dataSet}
              width={width}
              height={height}
              yAxisExtraHeight={MARGIN}
              maxValue={highest - lowest}
              initialSpacing={MARGIN}
              spacing={(width - 2 * MARGIN) / (steps - 1)}
            />
          )}
        </ChartFrame>
      </View>
      <Stack row justify="space-between">
        {labels.map((label, index) => (
          <Text key={index} variant="small" tone="muted">
            {label}
          </Text>
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs }, axis: { borderBottomWidth: 1 } });
