import type { RecordOf } from '@barrel/domain/records/registry';
import { video as videoKind } from '@barrel/domain/records/kinds/videos';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useRider } from '@/context/SessionContext';
import { FormSheet, TextField, useAppForm } from '@/forms';

const notesOnly = z.object({ notes: videoKind.fields.shape.notes });

interface NotesSheetProps {
  video: RecordOf<'video'>;
  onClose: () => void;
}

export function NotesSheet({ video, onClose }: NotesSheetProps): ReactElement {
  const { records } = useRider();
  const form = useAppForm(notesOnly, { notes: video.notes });
  return (
    <FormSheet
      title="Performance notes"
      form={form}
      onSave={(values) => records.update('video', video.id, values)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        kind="multiline"
        placeholder="What went right, and what to work on"
        autoFocus
      />
    </FormSheet>
  );
}
