import { formatClockTime } from '@barrel/domain/video/clock-time';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, WHITE } from '@/theme';

const THUMB = 16;
const SCREEN_READER_STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  time: number;
  duration: number;
  onSeek: (seconds: number) => void;
}

export function Scrubber({ time, duration, onSeek }: ScrubberProps): ReactElement {
  const [width, setWidth] = useState(1);
  // A finger that strays off the bar is placed against another view, so it is followed on the page.
  const leftEdge = useRef(0);
  const share = duration > 0 ? Math.min(1, time / duration) : 0;
  const seekTo = (pageX: number): void => onSeek(((pageX - leftEdge.current) / width) * duration);
  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      aria-valuetext={formatClockTime(time)}
      accessibilityActions={SCREEN_READER_STEPS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(time + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        leftEdge.current = pageX - locationX;
        seekTo(pageX);
      }}
      onResponderMove={({ nativeEvent }) => seekTo(nativeEvent.pageX)}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: share * width }]} />
        <View style={[styles.thumb, { left: share * width - THUMB / 2 }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: 4,
    borderRadius: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: 'rgba(255, 255, 255, 0.35)',
  },
  played: { height: 4, borderRadius: 2, backgroundColor: WHITE },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: WHITE,
  },
});
