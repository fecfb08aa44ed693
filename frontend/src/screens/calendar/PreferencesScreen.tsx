import { ITEM_TYPES, type ItemType } from '@barrel/domain/records/kinds/calendar';
import type { ReactElement } from 'react';
import {
  BackHeader,
  Card,
  MultiChips,
  Page,
  SectionLabel,
  SettingsGroup,
  SettingsRow,
  Text,
} from '@/components';
import { useRider } from '@/context/SessionContext';
import { useUser } from '@/hooks/useRecords';
import { ITEM_LOOKS, offsetOptions } from './item-types';
import { RemindersBanner } from './RemindersBanner';

export function PreferencesScreen(): ReactElement {
  const { id, records } = useRider();
  const { reminderDefaults, visibleTypes } = useUser();
  const show = (type: ItemType, shown: boolean): Promise<void> =>
    records.update('user', id, {
      visibleTypes: ITEM_TYPES.filter((each) =>
        each === type ? shown : visibleTypes.includes(each),
      ),
    });
  return (
    <Page width="form" header={<BackHeader title="Calendar preferences" />}>
      <RemindersBanner />
      <SectionLabel title="Default reminders" />
      <Card>
        <Text variant="small" tone="muted">
          New items and imported events start with these.
        </Text>
        <MultiChips
          label="Default reminders"
          options={offsetOptions(reminderDefaults)}
          values={reminderDefaults}
          onChange={(offsets) => records.update('user', id, { reminderDefaults: offsets })}
        />
      </Card>
      <SettingsGroup title="Show in the calendar">
        {ITEM_TYPES.map((type) => {
          const { label, icon, tone } = ITEM_LOOKS[type];
          const toggle = {
            value: visibleTypes.includes(type),
            onChange: (shown: boolean) => show(type, shown),
          };
          return <SettingsRow key={type} icon={icon} tone={tone} title={label} toggle={toggle} />;
        })}
      </SettingsGroup>
      <Text variant="small" tone="muted">
        Hidden items still remind you, and still show on Home.
      </Text>
    </Page>
  );
}
