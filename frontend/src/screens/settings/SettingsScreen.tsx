import type { ReactElement } from 'react';
import { BackHeader, Page, SectionLabel, SettingsGroup, SettingsRow, Text } from '@/components';
import { useNav } from '@/navigation';
import { UploadSettings } from '@/screens/uploads/UploadSettings';
import { AccountSettings } from './AccountSettings';
import { RiderSettings } from './RiderSettings';
import { ThemeTiles } from './ThemeTiles';

export function SettingsScreen(): ReactElement {
  const nav = useNav();
  return (
    <Page width="form" header={<BackHeader title="Settings" />}>
      <RiderSettings />
      <SectionLabel title="Theme" />
      <ThemeTiles />
      <UploadSettings />
      <SettingsGroup title="More">
        <SettingsRow
          icon="phone-portrait-outline"
          title="On this phone"
          help="The videos kept here, and the room they take."
          onPress={() => nav.navigate('Storage')}
        />
        <SettingsRow
          icon="calendar-outline"
          title="Calendar preferences"
          help="Default reminders, and what the calendar shows."
          onPress={() => nav.navigate('CalendarPreferences')}
        />
      </SettingsGroup>
      <AccountSettings />
      <Text variant="caption" tone="muted" align="center">
        Towns and ZIP codes are from GeoNames (geonames.org), under CC BY 4.0.
      </Text>
    </Page>
  );
}
