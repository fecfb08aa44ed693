import { TRASH_DAYS } from '@barrel/domain/video/finding';
import type { ReactElement } from 'react';
import { SettingsGroup, SettingsRow, Sheet } from '@/components';
import { useNav } from '@/navigation';

const PLACES = [
  ['Arenas', 'location-outline', 'Arenas', 'Your runs in each pen'],
  ['Uploads', 'cloud-upload-outline', 'Uploads', 'What is on its way to the cloud'],
  ['Storage', 'phone-portrait-outline', 'On this phone', 'Kept videos, and freeing up space'],
  ['RecentlyDeleted', 'trash-outline', 'Recently deleted', `Restore for ${TRASH_DAYS} days`],
] as const;

export function LibraryMenu({ onClose }: { onClose: () => void }): ReactElement {
  const nav = useNav();
  return (
    <Sheet title="Your library" onClose={onClose}>
      <SettingsGroup>
        {PLACES.map(([screen, icon, title, help]) => (
          <SettingsRow
            key={screen}
            icon={icon}
            title={title}
            help={help}
            onPress={() => {
              onClose();
              nav.navigate(screen);
            }}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
