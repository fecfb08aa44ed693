import type { ReactElement } from 'react';
import { ActionTile } from '@/components';
import { AddedSheet } from './AddedSheet';
import { useAddVideos } from './useAddVideos';

/** Opens the camera in one tap. Filing comes after the run. */
export function RecordVideoButton(): ReactElement {
  const { batch, add, clear } = useAddVideos({});
  return (
    <>
      <ActionTile
        tone="blue"
        icon="videocam-outline"
        label="Record video"
        onPress={() => add('camera')}
      />
      {batch && <AddedSheet batch={batch} onClose={clear} />}
    </>
  );
}
