import type { RecordOf } from '@barrel/domain/records/registry';
import { sharePath, shareReply } from '@barrel/domain/sync/share';
import { useState, type ReactElement } from 'react';
import { isOffline } from '@/api/failure';
import { Banner, Button, Card, Columns, failureMessage, Sheet, Text } from '@/components';
import { useRider } from '@/context/SessionContext';
import { canSendLink, copyLink, sendLink } from '@/platform/share-link';

interface ShareSheetProps {
  horse: RecordOf<'horse'>;
  onClose: () => void;
}

export function ShareSheet({ horse, onClose }: ShareSheetProps): ReactElement {
  const { api, sync, serverUrl } = useRider();
  // The server's answer, which the horse's record only learns by a later sync.
  const [answered, setAnswered] = useState<string | null>();
  const [problem, setProblem] = useState<string>();
  const [copiedUrl, setCopiedUrl] = useState<string>();
  const token = answered === undefined ? horse.shareToken : answered;
  const url = token && serverUrl + sharePath(token);
  const route = `/horses/${horse.id}/share`;

  async function change(request: () => Promise<string | null>, offline: string): Promise<void> {
    setProblem(undefined);
    try {
      setAnswered(await request());
      void sync.now();
    } catch (error) {
      setProblem(isOffline(error) ? offline : failureMessage(error));
    }
  }

  const create = (): Promise<void> =>
    change(async () => {
      // The server may not have this horse, or its latest runs, yet.
      await sync.flush();
      return (await api.post(route, {}, shareReply)).token;
    }, 'You’re offline. Making a link needs a connection.');

  const revoke = (): Promise<void> =>
    change(async () => {
      await api.delete(route);
      return null;
    }, 'You’re offline, so the link still works. Try again when you have signal.');

  return (
    <Sheet
      title="Share earnings"
      onClose={onClose}
      footer={
        <>
          {problem && <Banner tone="red" message={problem} />}
          {url ? (
            <Button variant="dangerTinted" label="Revoke link" onPress={revoke} />
          ) : (
            <Button icon="link" label="Create link" onPress={create} />
          )}
        </>
      }
    >
      <Text>
        {`Anyone with the link sees ${horse.name}’s name, and earnings by season and lifetime. Nothing else is shown, and they need no account.`}
      </Text>
      {answered === null && <Banner tone="green" message="The link no longer works." />}
      {url ? (
        <>
          <Card tone="neutral">
            <Text selectable variant="smallStrong">
              {url}
            </Text>
          </Card>
          <Columns>
            <Button
              variant={canSendLink ? 'tinted' : 'primary'}
              icon={copiedUrl === url ? 'checkmark' : 'copy-outline'}
              label={copiedUrl === url ? 'Copied' : 'Copy link'}
              onPress={() => copyLink(url).then(() => setCopiedUrl(url))}
            />
            {canSendLink && (
              <Button
                icon="share-outline"
                label="Send"
                onPress={() => sendLink(`${horse.name}’s earnings`, url)}
              />
            )}
          </Columns>
        </>
      ) : null}
    </Sheet>
  );
}
