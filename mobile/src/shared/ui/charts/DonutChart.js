import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useTheme } from '../../theme/index.js';
import { ChartFrame } from './ChartFrame.js';

/** For a Card. Slice n takes `colors.series[n]`, so a list beside it can be its legend. `children` go in the hole. */
export function DonutChart({ summary, values, size = 168, children }) {
  const { colors } = useTheme();
  const slices = values
    .map((value, index) => ({ value: Number(value), color: colors.series[index] ?? colors.series.at(-1) }))
    .filter(({ value }) => value > 0);
  const data = slices.length > 0 ? slices : [{ value: 1, color: colors.track }];
  return (
    <View style={[styles.chart, { width: size }]}>
      <ChartFrame summary={summary} height={size}>
        {() => (
          <PieChart
            donut
            data={data}
            radius={size / 2}
            innerRadius={size * 0.36}
            innerCircleColor={colors.card}
          />
        )}
      </ChartFrame>
      <View style={styles.hole}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  hole: { position: 'absolute', inset: '16%', alignItems: 'center', justifyContent: 'center' },
});
