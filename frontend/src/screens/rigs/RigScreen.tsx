import type { RecordOf } from '@barrel/domain/records/registry';
import { nextServices, odometerOf } from '@barrel/domain/rules/service-due';
import { formatDay } from '@barrel/domain/values/day';
import { formatCentsShort, toCents } from '@barrel/domain/values/money';
import { capitalised, dotted } from '@barrel/domain/values/words';
import { useMemo, useState, type ReactElement } from 'react';
import {
  BackHeader,
  Banner,
  Button,
  Card,
  DetailLine,
  EmptyState,
  IconButton,
  ListPage,
  RecordRow,
  SectionLabel,
  SpecGrid,
} from '@/components';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useNav, useParams } from '@/navigation';
import { RecordMissing } from '../horses/RecordMissing';
import { formatCost } from '../money/CostFields';
import { OdometerSheet } from './OdometerSheet';
import { formatReading, whenDue } from './rig-words';
import { RigSheet } from './RigSheet';
import { ServiceSheet } from './ServiceSheet';

type Open = { sheet: 'rig' | 'odometer' } | { sheet: 'service'; log?: RecordOf<'maintenanceLog'> };

export function RigScreen(): ReactElement {
  const nav = useNav();
  const { rigId } = useParams<'Rig'>();
  const rig = useRecord('rig', rigId);
  const today = useToday();
  const allLogs = useRecords('maintenanceLog');
  const logs = useMemo(() => allLogs.filter((log) => log.rigId === rigId), [allLogs, rigId]);
  const [open, setOpen] = useState<Open>();
  if (!rig) return <RecordMissing noun="rig" />;

  const services = nextServices(rig, logs, today);
  const upcoming = services.filter((service) => !service.isDue);
  const odometer = odometerOf(rig, logs);
  const { purchasePrice: price, purchaseDate } = rig;
  const close = (): void => setOpen(undefined);
  const add = { label: 'Add service', onPress: () => setOpen({ sheet: 'service' }) };

  return (
    <>
      <ListPage
        width="form"
        header={
          <BackHeader
            title={rig.name}
            actions={
              <IconButton
                icon="create-outline"
                label="Edit rig"
                onPress={() => setOpen({ sheet: 'rig' })}
              />
            }
          />
        }
        top={
          <>
            {services.flatMap(({ log, isDue }) =>
              isDue ? (
                <Banner
                  key={log.id}
                  tone="red"
                  icon="construct"
                  title="Service due"
                  message={`${log.type} was due at ${whenDue(log)}.`}
                />
              ) : (
                []
              ),
            )}
            <SpecGrid
              specs={[
                { label: 'Kind', value: capitalised(rig.kind) },
                { label: 'Odometer', value: formatReading(odometer) },
                { label: 'Make', value: rig.make },
                { label: 'Year', value: rig.year?.toString() },
                {
                  label: 'Purchase price',
                  value: price === null ? null : formatCentsShort(toCents(price)),
                },
                { label: 'Bought', value: purchaseDate && formatDay(purchaseDate) },
              ]}
            />
            <Button
              variant="tinted"
              icon="speedometer-outline"
              label="Update odometer"
              onPress={() => setOpen({ sheet: 'odometer' })}
            />
            {upcoming.length > 0 && (
              <>
                <SectionLabel title="Next service" />
                <Card>
                  {upcoming.map(({ log }) => (
                    <DetailLine key={log.id} label={log.type} value={whenDue(log)} />
                  ))}
                </Card>
              </>
            )}
            <SectionLabel title="Maintenance" add={logs.length > 0 ? add : undefined} />
          </>
        }
        items={logs}
        keyOf={(log) => log.id}
        renderItem={(log) => (
          <RecordRow
            icon="construct-outline"
            title={log.type}
            subtitle={dotted(formatDay(log.date), formatReading(log.odometer))}
            value={formatCost(log)}
            onPress={() => setOpen({ sheet: 'service', log })}
          />
        )}
        empty={
          <EmptyState
            icon="construct-outline"
            title="No service logged"
            message="Log an oil change, tires or bearings, and when the next is due."
            action={add}
          />
        }
      />
      {open?.sheet === 'rig' && <RigSheet rig={rig} onClose={close} onDeleted={nav.goBack} />}
      {open?.sheet === 'odometer' && (
        <OdometerSheet rigId={rigId} reading={odometer} onClose={close} />
      )}
      {open?.sheet === 'service' && (
        <ServiceSheet rigId={rigId} log={open.log} logs={logs} onClose={close} />
      )}
    </>
  );
}
