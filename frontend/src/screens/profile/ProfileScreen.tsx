import type { ReactElement } from 'react';
import { BackHeader, IconButton, Screen, SectionLabel, TwoPanes } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useRecords } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { EarningsSummary } from '@/screens/money/EarningsSummary';
import { BioCard } from './BioCard';
import { Goals } from './Goals';
import { Memberships } from './Memberships';
import { Portrait } from './Portrait';
import { VisionBoard } from './VisionBoard';

export function ProfileScreen(): ReactElement {
  const nav = useNav();
  const { sync } = useRider();
  const runs = useRecords('run');
  const settings = (
    <IconButton icon="settings-outline" label="Settings" onPress={() => nav.navigate('Settings')} />
  );
  return (
    <Screen width="chart" header={<BackHeader title="Profile" actions={settings} />}>
      <TwoPanes
        onRefresh={() => sync.now()}
        left={
          <>
            <Portrait />
            <BioCard />
            <SectionLabel title="Earnings" />
            <EarningsSummary runs={runs} totalLabel="Career" />
            <Memberships />
          </>
        }
        right={
          <>
            <Goals horizon="short" />
            <Goals horizon="long" />
            <VisionBoard />
          </>
        }
      />
    </Screen>
  );
}
