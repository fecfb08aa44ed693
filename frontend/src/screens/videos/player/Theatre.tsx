import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, IconButton, Row, Stack, Text, type IconName } from '@/components';
import { useNav } from '@/navigation';
import { allowLandscape, CAN_TURN, turnScreen } from '@/platform/playback';
import { fills, space } from '@/theme';
import { Playback } from './Playback';

const LOOK_AGAIN_MS = 3000;

/** Why nothing plays, in words. */
export interface Obstacle {
  icon: IconName;
  title: string;
  message: string;
}

interface TheatreProps {
  title: string;
  subtitle?: string;
  notes?: string;
  /** Tried in order. Undefined while they are being found. */
  sources: string[] | undefined;
  online: boolean;
  /** Shown once every source has failed. */
  obstacle: Obstacle;
  /** Called every few seconds while the obstacle shows. */
  onStuck?: () => unknown;
  actions?: ReactNode;
}

/** The black full-screen frame, and the choice of what plays in it. */
export function Theatre(props: TheatreProps): ReactElement {
  const { title, subtitle, sources, online, obstacle } = props;
  const nav = useNav();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [failed, setFailed] = useState({ online, uris: [] as string[] });
  const [uri, setUri] = useState<string>();
  const [isBare, setIsBare] = useState(false);

  // A source plays until it fails, so that a finished upload or download never restarts the run.
  const next = sources?.find((source) => !failed.uris.includes(source));
  if (failed.online !== online) setFailed({ online, uris: [] });
  else if (!uri && next) setUri(next);
  const isStuck = !uri && sources !== undefined && !next;

  const lookAgain = useEffectEvent(() => props.onStuck?.());
  useEffect(allowLandscape, []);
  useEffect(() => {
    if (!isStuck) return;
    const timer = setInterval(() => lookAgain(), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isStuck]);

  return (
    <View role="main" style={styles.black}>
      <StatusBar style="light" hidden={isLandscape} />
      <View
        style={[
          styles.black,
          { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right },
        ]}
      >
        {!(isBare && uri) && (
          <Row gap="xs" style={[styles.bar, isLandscape && styles.floating]}>
            <Stack grow gap="none">
              <Text role="heading" variant="strong" tone="white" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="white" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            {props.actions}
            {CAN_TURN && (
              <IconButton
                icon={isLandscape ? 'phone-portrait-outline' : 'phone-landscape-outline'}
                tone="white"
                label={isLandscape ? 'Turn upright' : 'Turn to landscape'}
                onPress={() => turnScreen(isLandscape ? 'portrait' : 'landscape')}
              />
            )}
            <IconButton icon="close" tone="white" label="Close player" onPress={nav.goBack} />
          </Row>
        )}
        {uri && (
          <Playback
            key={uri}
            uri={uri}
            notes={props.notes}
            isLandscape={isLandscape}
            isBare={isBare}
            onTap={() => setIsBare(!isBare)}
            onFail={() => {
              setFailed({ online, uris: [...failed.uris, uri] });
              setUri(undefined);
            }}
          />
        )}
        {isStuck && (
          <Stack role="status" grow align="center" justify="center" style={styles.obstacle}>
            <Icon name={obstacle.icon} size={48} tone="white" />
            <Text variant="subheading" tone="white" align="center">
              {obstacle.title}
            </Text>
            <Text tone="white" align="center">
              {obstacle.message}
            </Text>
            {failed.uris.length > 0 && (
              <Button small label="Try again" onPress={() => setFailed({ online, uris: [] })} />
            )}
          </Stack>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  black: { flex: 1, backgroundColor: fills.black },
  bar: { paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.sm },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingVertical: 0,
    backgroundColor: fills.scrim,
  },
  obstacle: { padding: space.huge },
});
