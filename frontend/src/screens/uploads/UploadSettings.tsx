import type { ReactElement } from 'react';
import { SettingsGroup, SettingsRow } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useWifiOnly } from '@/hooks/useUploads';
import { useNav } from '@/navigation';

const WIFI_HELP = {
  handover:
    'Saves mobile data. While this is on, iPhone uploads only when the app is open, or now and then in the background.',
  service: 'Videos and photos wait for Wi-Fi instead of using mobile data.',
  none: 'Videos and photos wait for Wi-Fi, where this device can tell it from mobile data.',
};

export function WifiOnlyRow(): ReactElement {
  const { uploads } = useRider();
  return (
    <SettingsRow
      icon="wifi-outline"
      title="Wi-Fi only"
      help={WIFI_HELP[uploads.background.mode]}
      toggle={{ value: useWifiOnly(), onChange: (on) => uploads.setWifiOnly(on) }}
    />
  );
}

/** The group on the Settings screen. */
export function UploadSettings(): ReactElement {
  const nav = useNav();
  return (
    <SettingsGroup title="Uploads">
      <WifiOnlyRow />
      <SettingsRow
        icon="cloud-upload-outline"
        title="Upload queue"
        onPress={() => nav.navigate('Uploads')}
      />
    </SettingsGroup>
  );
}
