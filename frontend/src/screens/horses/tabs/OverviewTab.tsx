import { nextUp } from '@barrel/domain/rules/event-agenda';
import { useState, type ReactElement } from 'react';
import {
  ActionTile,
  Banner,
  Button,
  Columns,
  ScrollBody,
  SectionLabel,
  Stack,
  Text,
} from '@/components';
import { PhotoAvatar } from '@/components/photos';
import { AddVideoButton } from '@/components/videos';
import { useRider } from '@/context/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { useNav } from '@/navigation';
import { ItemRow } from '../../calendar/ItemRow';
import { EarningsBoard, EarningsTable } from '../../money/EarningsSummary';
import { describeHorse } from '../horse-options';
import { ShareSheet } from '../ShareSheet';
import { useDeleteHorse } from '../useDeleteHorse';
import { useOfHorse } from '../useOfHorse';
import type { HorseTabProps } from './tab-props';

export function OverviewTab({ horse }: HorseTabProps): ReactElement {
  const nav = useNav();
  const { records, sync } = useRider();
  const runs = useOfHorse('run', horse.id);
  const [next] = nextUp(useOfHorse('calendarItem', horse.id), useNow());
  const description = describeHorse(horse, useToday());
  const deleteHorse = useDeleteHorse(horse);
  const [sharing, setSharing] = useState(false);
  const setArchived = (archived: boolean): Promise<void> =>
    records.update('horse', horse.id, { archived });

  return (
    <ScrollBody onRefresh={() => sync.now()}>
      <Stack align="center" gap="xs">
        <PhotoAvatar ring size={80} name={horse.name} photoUrl={horse.photoUrl} />
        <Text variant="name" align="center">
          {horse.name}
        </Text>
        {horse.registeredName ? (
          <Text tone="muted" align="center">
            {horse.registeredName}
          </Text>
        ) : null}
        {description ? (
          <Text variant="label" tone="muted" align="center">
            {description}
          </Text>
        ) : null}
      </Stack>
      {horse.archived && (
        <Banner
          tone="amber"
          icon="archive-outline"
          title="Archived"
          message="Its runs and money still count in your totals."
          action={{ label: 'Restore', onPress: () => setArchived(false) }}
        />
      )}
      <EarningsBoard runs={runs} totalLabel="Lifetime" />
      <Columns>
        <ActionTile
          tone="neutral"
          icon="stopwatch-outline"
          label="Log run"
          onPress={() => nav.navigate('RunForm', { horseId: horse.id })}
        />
        <AddVideoButton tile links={{ horseId: horse.id }} />
        <ActionTile
          tone="neutral"
          icon={horse.shareToken ? 'link' : 'share-outline'}
          label="Share"
          onPress={() => setSharing(true)}
        />
      </Columns>
      {next && (
        <>
          <SectionLabel title="Next" />
          <ItemRow item={next} withDay />
        </>
      )}
      <EarningsTable runs={runs} />
      <Columns>
        {!horse.archived && (
          <Button
            variant="secondary"
            icon="archive-outline"
            label="Archive"
            spokenLabel="Archive horse"
            onPress={() => setArchived(true)}
          />
        )}
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label="Delete"
          spokenLabel="Delete horse"
          onPress={deleteHorse}
        />
      </Columns>
      {sharing && <ShareSheet horse={horse} onClose={() => setSharing(false)} />}
    </ScrollBody>
  );
}
