import type { ReactElement } from 'react';
import { ProgressBar, RecordRow } from '@/components';
import { useRider } from '@/context/SessionContext';
import {
  countUploads,
  describeWorkload,
  shareSent,
  withoutPosters,
} from '@/core/handover/workload';
import { statusOf } from '@/core/uploads';
import { useUploads } from '@/hooks/useUploads';
import { useNav } from '@/navigation';

/** Opens the Uploads screen. Draws nothing while the queue is empty. */
export function UploadsLine(): ReactElement | null {
  const nav = useNav();
  const { mode } = useRider().uploads.background;
  const uploads = withoutPosters(useUploads());
  const waiting = uploads.filter(({ state }) => statusOf(state) === 'uploading');
  const stuck = uploads.filter(({ state }) => statusOf(state) === 'failed');
  if (waiting.length + stuck.length === 0) return null;

  const trouble =
    stuck.length > 0 && `${countUploads(stuck)} ${stuck.length === 1 ? 'needs' : 'need'} you`;
  const hint = mode === 'none' ? 'Keep the app open to upload' : null;
  const [title, subtitle] =
    waiting.length > 0 ? [describeWorkload(waiting), trouble || hint] : [trouble, 'Not uploaded'];
  return (
    <RecordRow
      icon={trouble ? 'alert-circle-outline' : 'cloud-upload-outline'}
      tone={trouble ? 'red' : 'blue'}
      title={title || ''}
      subtitle={subtitle}
      onPress={() => nav.navigate('Uploads')}
    >
      {waiting.length > 0 && <ProgressBar value={shareSent(waiting)} label="All uploads" />}
    </RecordRow>
  );
}
