import { useState, type ReactElement } from 'react';
import { ActionTile, Button, type ButtonProps } from '@/components';
import { AddVideoSheet } from '@/screens/videos/AddVideoSheet';
import type { AddOptions } from '@/screens/videos/useAddVideos';

interface AddVideoButtonProps extends AddOptions, Pick<ButtonProps, 'variant' | 'small'> {
  /** Draws it as an ActionTile. */
  tile?: boolean;
}

/** Offers the camera and the library. What is added is filed under `links`. */
export function AddVideoButton({
  tile,
  variant = 'tinted',
  small,
  ...options
}: AddVideoButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const control = { icon: 'videocam-outline', label: 'Add video' } as const;
  return (
    <>
      {tile ? (
        <ActionTile {...control} tone="neutral" onPress={() => setOpen(true)} />
      ) : (
        <Button {...control} variant={variant} small={small} onPress={() => setOpen(true)} />
      )}
      {open && <AddVideoSheet {...options} onClose={() => setOpen(false)} />}
    </>
  );
}
