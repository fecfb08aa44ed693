import { accountDeletionRequest, passwordChangeRequest } from '@barrel/domain/sync/accounts';
import { useState, type ReactElement } from 'react';
import { noContent } from '@/api/client';
import { Banner, SettingsGroup, SettingsRow, useConfirm, useTell } from '@/components';
import { useRider, useSession } from '@/context/SessionContext';
import { FormSheet, TextField, useAppForm } from '@/forms';
import { useUser } from '@/hooks/useRecords';
import { useSignOut } from './useSignOut';

interface SheetProps {
  onClose: () => void;
}

function PasswordSheet({ onClose }: SheetProps): ReactElement {
  const { api } = useRider();
  const tell = useTell();
  const form = useAppForm(passwordChangeRequest, { currentPassword: '', newPassword: '' });
  return (
    <FormSheet
      title="Change password"
      form={form}
      onSave={async (values) => {
        await api.post('/auth/password', values, noContent);
        void tell('Password changed', 'Your other devices will ask for the new one.');
      }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
        autoComplete="current-password"
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="password"
        autoComplete="new-password"
        hint="At least 8 characters."
      />
    </FormSheet>
  );
}

function DeleteAccountSheet({ onClose }: SheetProps): ReactElement {
  const { session } = useSession();
  const confirm = useConfirm();
  const form = useAppForm(accountDeletionRequest, { password: '' });

  async function askAndDelete({ password }: { password: string }): Promise<void> {
    const sure = await confirm({
      title: 'Delete your account for good?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (sure) await session.deleteAccount(password);
  }

  return (
    <FormSheet
      title="Delete account"
      saveLabel="Delete my account"
      form={form}
      onSave={askAndDelete}
      onClose={onClose}
    >
      <Banner
        tone="red"
        title="Everything goes"
        message="Your horses, runs, money, videos, photos, listings and messages are erased from the server and this device, even videos that never uploaded. Export your money and save your videos first."
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
      />
    </FormSheet>
  );
}

export function AccountSettings(): ReactElement {
  const { email } = useUser();
  const signOut = useSignOut();
  const [open, setOpen] = useState<'password' | 'delete'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <SettingsGroup title="Account">
        <SettingsRow icon="mail-outline" title="Email" help={email} />
        <SettingsRow
          icon="key-outline"
          title="Change password"
          help="Signs out your other devices."
          onPress={() => setOpen('password')}
        />
        <SettingsRow
          icon="trash-outline"
          tone="red"
          title="Delete account"
          onPress={() => setOpen('delete')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow icon="log-out-outline" tone="red" title="Sign out" onPress={signOut} />
      </SettingsGroup>
      {open === 'password' && <PasswordSheet onClose={close} />}
      {open === 'delete' && <DeleteAccountSheet onClose={close} />}
    </>
  );
}
