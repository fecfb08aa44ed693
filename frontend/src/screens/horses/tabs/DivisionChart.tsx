import { UNPLACED, type DivisionCount } from '@barrel/domain/rules/division-label';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components';
import { fills, radius, space, useTheme } from '@/theme';

const BAR_WIDTH = 28;
const TALLEST_BAR = 170;
/** What a division with no runs shows. */
const STUB = 4;

/** Counts and labels are text beside the drawing, so that they follow the phone's font size. */
export function DivisionChart({ counts }: { counts: readonly DivisionCount[] }): ReactElement {
  const { colors } = useTheme();
  const most = Math.max(1, ...counts.map(({ count }) => count));
  const summary = counts.map(({ label, count }) => `${label}: ${count}`).join(', ');
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.scroller}>
      <View accessible role="img" aria-label={`Runs by division. ${summary}`} style={styles.chart}>
        {counts.map(({ label, count }) => {
          const height = STUB + (count / most) * (TALLEST_BAR - STUB);
          const fill = label === UNPLACED ? colors.edge : fills.blue;
          return (
            <View key={label} style={styles.column}>
              <Text variant="strong" tabular>
                {count}
              </Text>
              <Svg width={BAR_WIDTH} height={height}>
                <Rect
                  width={BAR_WIDTH}
                  height={height}
                  rx={Math.min(radius.badge, height / 2)}
                  fill={count === 0 ? colors.hairline : fill}
                />
              </Svg>
              <Text variant="smallStrong" tone="muted" numberOfLines={1}>
                {label}
              </Text>
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1 },
  chart: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    gap: space.sm,
    minHeight: 220,
  },
  column: { alignItems: 'center', gap: space.xs, maxWidth: 140 },
});
