import { isAhead } from '@barrel/domain/rules/event-agenda';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { openNotificationSettings } from '@/platform/notifier';

/** Shows while she has reminders that the device will not deliver. */
export function RemindersBanner(): ReactElement | null {
  const { reminders } = useRider();
  const { permission, failed } = useStore(reminders.status);
  const now = useNow();
  const wantsAny = useRecords('calendarItem').some(
    (item) => !item.done && item.reminders.length > 0 && isAhead(item, now),
  );
  if (!wantsAny) return null;

  const look = { tone: 'amber', icon: 'notifications-off-outline' } as const;
  if (permission === 'undecided') {
    return (
      <Banner
        {...look}
        title="Reminders are off"
        message="Allow notifications to be reminded of deadlines."
        action={{ label: 'Allow', onPress: () => reminders.ask() }}
      />
    );
  }
  if (permission === 'denied') {
    const where = openNotificationSettings ? "phone's" : "browser's";
    return (
      <Banner
        {...look}
        title="Reminders are off"
        message={`Allow notifications in your ${where} settings. Until then, watch the deadlines on Home.`}
        action={
          openNotificationSettings && { label: 'Settings', onPress: openNotificationSettings }
        }
      />
    );
  }
  return failed ? (
    <Banner
      {...look}
      message="Some reminders could not be set on this device."
      action={{ label: 'Retry', onPress: () => reminders.topUp() }}
    />
  ) : null;
}
