import { nextServices, odometerOf } from '@barrel/domain/rules/service-due';
import { capitalised, dotted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { BackHeader, Badge, EmptyState, ListPage, RecordRow, Row } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useNav } from '@/navigation';
import { byName } from '../horses/horse-options';
import { formatReading } from './rig-words';
import { RigSheet } from './RigSheet';

export function RigsScreen(): ReactElement {
  const nav = useNav();
  const { sync } = useRider();
  const today = useToday();
  const rigs = byName(useRecords('rig'));
  const logs = useRecords('maintenanceLog');
  const [adding, setAdding] = useState(false);
  const add = { label: 'Add rig', onPress: () => setAdding(true) };

  return (
    <>
      <ListPage
        header={<BackHeader title="Rigs" add={rigs.length > 0 ? add : undefined} />}
        twoColumnsWhenWide
        items={rigs}
        keyOf={(rig) => rig.id}
        renderItem={(rig) => {
          const isDue = nextServices(rig, logs, today).some((service) => service.isDue);
          return (
            <RecordRow
              icon={rig.kind === 'truck' ? 'car-outline' : 'bus-outline'}
              tone={isDue ? 'red' : 'blue'}
              edge={isDue ? 'red' : undefined}
              title={rig.name}
              subtitle={dotted(
                capitalised(rig.kind),
                rig.make,
                formatReading(odometerOf(rig, logs)),
              )}
              onPress={() => nav.navigate('Rig', { rigId: rig.id })}
            >
              {isDue && (
                <Row>
                  <Badge tone="red" icon="construct" label="Service due" />
                </Row>
              )}
            </RecordRow>
          );
        }}
        onRefresh={() => sync.now()}
        empty={
          <EmptyState
            icon="bus-outline"
            title="No rigs yet"
            message="Add your truck or trailer to keep its service history and see what is due."
            action={add}
          />
        }
      />
      {adding && <RigSheet onClose={() => setAdding(false)} />}
    </>
  );
}
