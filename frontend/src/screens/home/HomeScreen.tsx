import type { ReactElement } from 'react';
import { Columns, Screen, TwoPanes } from '@/components';
import { useRider } from '@/context/SessionContext';
import { HomeAgenda } from '@/screens/calendar/HomeAgenda';
import { RemindersBanner } from '@/screens/calendar/RemindersBanner';
import { SeasonSummary } from '@/screens/money/SeasonSummary';
import { LogRunButton } from '@/screens/runs/LogRunButton';
import { SyncBanners } from '@/screens/sync/SyncBanners';
import { TripBanner } from '@/screens/travel/TripBanner';
import { UploadsLine } from '@/screens/uploads/UploadsLine';
import { RecordVideoButton } from '@/screens/videos/RecordVideoButton';
import { HomeHeader } from './HomeHeader';
import { SectionLinks } from './SectionLinks';

export function HomeScreen(): ReactElement {
  const { sync } = useRider();
  return (
    <Screen width="chart" header={<HomeHeader />}>
      <TwoPanes
        onRefresh={() => sync.now()}
        left={
          <>
            <SyncBanners />
            <RemindersBanner />
            <UploadsLine />
            <TripBanner />
            <SeasonSummary />
            <Columns>
              <LogRunButton />
              <RecordVideoButton />
            </Columns>
          </>
        }
        right={
          <>
            <HomeAgenda />
            <SectionLinks />
          </>
        }
      />
    </Screen>
  );
}
