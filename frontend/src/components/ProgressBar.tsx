import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'blue' }: ProgressBarProps): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  const percent = Math.floor(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: tint }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: ink }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', alignSelf: 'stretch' },
});
