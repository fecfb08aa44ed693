import type { ReactElement } from 'react';
import { AddVideoButton, VideoList } from '@/components/videos';
import type { HorseTabProps } from './tab-props';

export function VideosTab({ horse: { id: horseId } }: HorseTabProps): ReactElement {
  return <VideoList horseId={horseId} top={<AddVideoButton links={{ horseId }} />} />;
}
