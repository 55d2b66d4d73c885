import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar.js';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../theme/index.js';

const HEIGHT = 10;

const clamp = (share) => Math.min(1, Math.max(0, share || 0));
const percent = (share) => `${clamp(share) * 100}%`;

/** All are shares from 0 to 1. `hatched` is the last part of `value`; `marker` is a tick, such as today. */
export function ProgressBar({ label = 'Progress', value, hatched = 0, marker, tone = 'primary' }) {
  const { colors } = useTheme();
  const stripes = `stripes${useId().replace(/\W/g, '')}`;
  const solid = clamp(value - hatched);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clamp(value) * 100)}
      style={styles.frame}
    >
      <Bar
        progress={solid}
        animated={false}
        width={null}
        height={HEIGHT}
        borderWidth={0}
        borderRadius={HEIGHT / 2}
        color={colors[tone].bar}
        unfilledColor={colors.track}
      >
        {hatched > 0 && (
          <View style={[styles.hatched, { start: percent(solid), width: percent(clamp(value) - solid) }]}>
            <Svg width="100%" height={HEIGHT}>
              <Defs>
                <Pattern id={stripes} width={5} height={5} patternUnits="userSpaceOnUse">
                  <Path d="M-1 1l2-2M0 5l5-5M4 6l2-2" stroke={colors[tone].bar} strokeWidth={1.8} />
                </Pattern>
              </Defs>
              <Rect width="100%" height={HEIGHT} fill={`url(#${stripes})`} />
            </Svg>
          </View>
        )}
      </Bar>
      {marker != null && (
        <View style={[styles.marker, { start: percent(marker), backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', paddingVertical: 3 },
  hatched: { position: 'absolute', top: 0, bottom: 0 },
  marker: { position: 'absolute', top: 0, bottom: 0, width: 2, marginStart: -1, borderRadius: 1 },
});
