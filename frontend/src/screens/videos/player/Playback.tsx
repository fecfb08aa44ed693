import { formatClockTime } from '@barrel/domain/video/clock-time';
import { VideoView } from 'expo-video';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '@/components';
import { fills, radius, space, WHITE } from '@/theme';
import { Scrubber } from './Scrubber';
import { usePlayback, type Controls } from './usePlayback';

const RATES = [0.25, 0.5, 1];

interface PlaybackProps {
  uri: string;
  notes?: string;
  isLandscape: boolean;
  /** Shows the picture alone. */
  isBare: boolean;
  onTap: () => void;
  onFail: () => void;
}

function Speeds({ rate, setRate }: Controls): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Speed" gap="xs">
      {RATES.map((each) => (
        <Touchable
          key={each}
          role="radio"
          aria-checked={each === rate}
          onPress={() => setRate(each)}
        >
          <View style={[styles.pill, each === rate && styles.on]}>
            <Text variant="smallStrong" tone="white">{`${each}×`}</Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

function Loop({ loop, setLoop }: Controls): ReactElement {
  return (
    <Touchable role="switch" label="Loop" aria-checked={loop} onPress={() => setLoop(!loop)}>
      <View style={[styles.pill, loop && styles.on]}>
        <Icon name={loop ? 'checkmark' : 'repeat'} size={16} tone="white" />
        <Text variant="smallStrong" tone="white">
          Loop
        </Text>
      </View>
    </Touchable>
  );
}

function Transport({ isPlaying, togglePlay, step }: Controls): ReactElement {
  return (
    <Row gap="xxl" justify="center">
      <IconButton
        icon="play-skip-back"
        tone="white"
        label="Back one frame"
        onPress={() => step(-1)}
      />
      <Touchable label={isPlaying ? 'Pause' : 'Play'} onPress={togglePlay} style={styles.play}>
        <Icon name={isPlaying ? 'pause' : 'play'} size={28} tone="white" />
      </Touchable>
      <IconButton
        icon="play-skip-forward"
        tone="white"
        label="Forward one frame"
        onPress={() => step(1)}
      />
    </Row>
  );
}

export function Playback(props: PlaybackProps): ReactElement {
  const { notes, isLandscape, isBare } = props;
  const view = useRef<VideoView>(null);
  const { player, controls } = usePlayback(props.uri, view, props.onFail);
  const { time, duration, isLoading, isPlaying } = controls;
  return (
    <>
      <View style={styles.stage}>
        <VideoView
          ref={view}
          player={player}
          nativeControls={false}
          contentFit="contain"
          playsInline
          style={styles.picture}
        />
        <Pressable
          role="button"
          aria-label={isBare ? 'Show the controls' : 'Hide the controls'}
          onPress={props.onTap}
          style={styles.cover}
        >
          {isLoading && (isPlaying || time === 0) && (
            <ActivityIndicator aria-hidden size="large" color={WHITE} />
          )}
        </Pressable>
      </View>
      {!isBare && (
        <Stack gap="sm" style={[styles.panel, isLandscape && styles.floating]}>
          {notes && !isLandscape ? (
            <ScrollView tabIndex={0} style={styles.notes}>
              <Text tone="white">{notes}</Text>
            </ScrollView>
          ) : null}
          <Row>
            <Text variant="smallStrong" tone="white" tabular>
              {formatClockTime(time, 2)}
            </Text>
            <Scrubber time={time} duration={duration} onSeek={controls.seek} />
            <Text variant="small" tone="white" tabular>
              {formatClockTime(duration, 2)}
            </Text>
          </Row>
          <Row wrap justify="space-between">
            <Speeds {...controls} />
            {isLandscape && <Transport {...controls} />}
            <Loop {...controls} />
          </Row>
          {!isLandscape && <Transport {...controls} />}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 0,
    paddingTop: 0,
    paddingBottom: space.sm,
    backgroundColor: fills.scrim,
  },
  notes: { flexGrow: 0, maxHeight: 88 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    minWidth: 56,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: 'rgba(255, 255, 255, 0.16)',
  },
  on: { backgroundColor: fills.blue },
  play: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    backgroundColor: fills.blue,
  },
});
