import type { RecordOf } from '@barrel/domain/records/registry';
import { dotted } from '@barrel/domain/values/words';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Stack, Text, Touchable } from '@/components';
import { usePosterUri } from '@/hooks/useLibrary';
import { useUpload } from '@/hooks/useUploads';
import { useNav } from '@/navigation';
import { UploadStatus } from '@/screens/uploads/UploadStatus';
import { space } from '@/theme';
import { KeptStatus } from './KeptStatus';
import { useVideoWords } from './useVideoWords';
import { lengthOf, VideoTile } from './VideoTile';

interface VideoRowProps {
  video: RecordOf<'video'>;
  /** For a list whose headings give the day. */
  withoutDay?: boolean;
  /** For an arena's own list. */
  withoutArena?: boolean;
  /** True or false makes the whole row a checkbox. */
  selected?: boolean;
  /** Called by a long press, and by a tap while the row is a checkbox. */
  onSelect?: (videoId: string) => void;
  /** Under the row, in place of its upload's progress. */
  footer?: ReactNode;
}

/** The tile plays the video, and the words open its details. */
export const VideoRow = memo(function VideoRow({
  video,
  withoutDay,
  withoutArena,
  selected,
  onSelect,
  footer,
}: VideoRowProps): ReactElement {
  const nav = useNav();
  const videoId = video.id;
  const { title, arena, day, result, spoken } = useVideoWords(video);
  const posterUri = usePosterUri(video);
  const isUploaded = useUpload(videoId) === undefined && video.status === 'ready';
  const select = onSelect && (() => onSelect(videoId));
  const place = dotted(!withoutArena && arena, !withoutDay && day);
  const isChoosing = select && selected !== undefined;

  const tile = (
    <VideoTile
      posterUri={posterUri}
      durationSec={video.durationSec}
      icon={isChoosing ? null : 'play'}
    />
  );
  const words = (
    <Stack gap="none">
      <Row gap="xs">
        <Text variant="strong" tone={video.horseId ? 'text' : 'amber'} numberOfLines={1} grow>
          {title}
        </Text>
        {isChoosing ? (
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={selected ? 'blue' : 'muted'}
          />
        ) : (
          <Icon name="chevron-forward" size={16} tone="muted" />
        )}
      </Row>
      {result ? (
        <Text variant="smallStrong" tone="blue" tabular style={styles.result}>
          {result}
        </Text>
      ) : null}
      {place ? (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {place}
        </Text>
      ) : null}
      {isUploaded && <UploadStatus videoId={videoId} wordsOnly />}
      <KeptStatus video={video} />
    </Stack>
  );

  return (
    <Card padding="none" gap="none" highlighted={selected} footer={footer}>
      {isChoosing ? (
        <Touchable role="checkbox" aria-checked={selected} onPress={select}>
          <Row gap="none">
            <View style={styles.tile}>{tile}</View>
            <View style={styles.words}>{words}</View>
          </Row>
        </Touchable>
      ) : (
        <Row gap="none" align="stretch">
          <Touchable
            label={dotted(`Play ${spoken}`, lengthOf(video.durationSec))}
            onPress={() => nav.navigate('Player', { videoId })}
            onLongPress={select}
            style={styles.tile}
          >
            {tile}
          </Touchable>
          <Touchable
            accessibilityHint="Opens the video’s details"
            onPress={() => nav.navigate('Video', { videoId })}
            onLongPress={select}
            style={styles.words}
          >
            {words}
          </Touchable>
        </Row>
      )}
      {!isUploaded && !footer && (
        <View style={styles.upload}>
          <UploadStatus videoId={videoId} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { padding: space.sm, paddingRight: space.md },
  words: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
  result: { lineHeight: 20 },
  upload: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.md },
});
