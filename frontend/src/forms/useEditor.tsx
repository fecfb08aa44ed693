import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner, Button, failureMessage, useConfirm, useTell } from '@/components';
import type { AppForm } from './useAppForm';
import { useSubmit } from './useSubmit';

export interface EditorProps<Typed extends FieldValues, Saved> {
  title: string;
  form: AppForm<Typed, Saved>;
  /** The form closes when this resolves, and shows its message when it throws. */
  onSave: (values: Saved) => unknown;
  saveLabel?: string;
  /** A delete button under the fields. It asks `question` first, and closes the form after. */
  remove?: { label: string; question: string; message?: string; onConfirm: () => unknown };
  /** Set when something outside the fields has changed, such as a picked photo. */
  changed?: boolean;
  children: ReactNode;
}

interface Editor {
  unsaved: boolean;
  saving: boolean;
  save: () => Promise<void>;
  /** Resolves with whether the form may close, asking first if that would lose something. */
  mayLeave: () => Promise<boolean>;
  footer: ReactElement;
  removeButton: ReactNode;
}

/** What the long and the short form share: saving once, deleting, and guarding typed text. */
export function useEditor<Typed extends FieldValues, Saved>(
  { form, onSave, saveLabel = 'Save', remove, changed }: EditorProps<Typed, Saved>,
  close: () => void,
): Editor {
  const confirm = useConfirm();
  // Stays set after success, so that a tap on a form that is sliding away saves nothing more.
  const committing = useRef(false);
  const tell = useTell();
  const gone = useRef(false);
  useEffect(() => {
    gone.current = false;
    return () => {
      gone.current = true;
    };
  }, []);
  const unsaved = form.formState.isDirty || changed === true;

  async function commit(work: () => unknown): Promise<void> {
    committing.current = true;
    try {
      await work();
    } catch (error) {
      committing.current = false;
      // A back gesture can take the form away before a slow save fails.
      if (gone.current) void tell('Not saved', failureMessage(error));
      throw error;
    }
  }

  const { submit, saving, problem } = useSubmit(form, (values) => commit(() => onSave(values)));

  async function save(): Promise<void> {
    if (!committing.current && (await submit())) close();
  }

  async function mayLeave(): Promise<boolean> {
    if (!unsaved || committing.current) return true;
    return confirm({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
  }

  async function askAndRemove(): Promise<void> {
    if (!remove || committing.current) return;
    const { question: title, message } = remove;
    if (!(await confirm({ title, message, confirmLabel: 'Delete', danger: true }))) return;
    await commit(remove.onConfirm);
    close();
  }

  return {
    unsaved,
    saving,
    save,
    mayLeave,
    footer: (
      <>
        {problem && <Banner tone="red" message={problem} />}
        <Button label={saveLabel} busy={saving} onPress={save} />
      </>
    ),
    removeButton: remove && (
      <Button
        variant="dangerTinted"
        icon="trash-outline"
        label={remove.label}
        onPress={askAndRemove}
      />
    ),
  };
}
