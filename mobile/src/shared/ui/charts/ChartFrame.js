import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Measures the room for a drawing, and has screen readers say `summary` in its place. */
export function ChartFrame({ summary, height, children }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      <View aria-hidden style={styles.drawing}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

/** Props that strip a gifted chart down to its marks. */
export const BARE = {
  disableScroll: true,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: 0,
  endSpacing: 0,
};

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
