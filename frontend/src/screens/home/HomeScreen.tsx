import type { ReactElement } from 'react';
import { Columns, Screen, TwoPanes } from '@/components';
import { useRider } from '@/context/SessionContext';
import { SeasonSummary } from '@/screens/money/SeasonSummary';
import { LogRunButton } from '@/screens/runs/LogRunButton';
import { SyncBanners } from '@/screens/sync/SyncBanners';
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
            <SeasonSummary />
            <Columns>
              <LogRunButton />
            </Columns>
          </>
        }
        right={
          <>
            <SectionLinks />
          </>
        }
      />
    </Screen>
  );
}
