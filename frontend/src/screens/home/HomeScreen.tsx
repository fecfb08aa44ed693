import type { ReactElement } from 'react';
import { Screen, TwoPanes } from '@/components';
import { useRider } from '@/context/SessionContext';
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
