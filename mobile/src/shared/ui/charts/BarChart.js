import { StyleSheet, View } from 'react-native';
import { BarChart as Bars } from 'react-native-gifted-charts';
import { space, useTheme } from '../../theme/index.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { BARE, ChartFrame } from './ChartFrame.js';

const WIDEST_BAR = 56;

/** A bar is `{ label, value, tone, description, onPress }`. A value below zero draws no bar. */
export function BarChart({ summary, bars, height = 110 }) {
  const { colors } = useTheme();
  const data = bars.map(({ value, tone = 'primary' }) => ({
    value: Math.max(0, Number(value)),
    frontColor: colors[tone].bar,
  }));

  function draw(width) {
    const slot = width / bars.length;
    const barWidth = Math.min(WIDEST_BAR, slot * 0.8);
    return (
      <View style={{ paddingLeft: (slot - barWidth) / 2 }}>
        <Bars
          {...BARE}
          data={data}
          width={width}
          height={height}
          maxValue={Math.max(1, ...data.map(({ value }) => value))}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          disablePress
        />
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <ChartFrame summary={summary} height={height}>
        {draw}
      </ChartFrame>
      {/* Each whole column is the target, so a short bar is as easy to tap as a tall one. */}
      <View style={[styles.columns, { marginTop: -height }]}>
        {bars.map(({ label, description, onPress }, index) => (
          <Touchable
            key={index}
            aria-label={description ?? label}
            onPress={onPress}
            style={[styles.column, { paddingTop: height }]}
          >
            <View style={[styles.axis, { borderTopColor: colors.outline }]}>
              <Text variant="small" tone="muted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: space.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  axis: { paddingTop: space.xs, borderTopWidth: 1 },
});
