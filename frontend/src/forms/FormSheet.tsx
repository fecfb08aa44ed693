import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet } from '@/components';
import { useEditor, type EditorProps } from './useEditor';

/** The short form. It is open for as long as it is rendered, so each opening starts afresh. */
export function FormSheet<Typed extends FieldValues, Saved>(
  props: EditorProps<Typed, Saved> & { onClose: () => void },
): ReactElement {
  const editor = useEditor(props, props.onClose);
  return (
    <Sheet
      title={props.title}
      footer={editor.footer}
      onClose={async () => {
        if (!editor.saving && (await editor.mayLeave())) props.onClose();
      }}
    >
      {props.children}
      {editor.removeButton}
    </Sheet>
  );
}
