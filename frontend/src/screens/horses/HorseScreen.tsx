import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader, IconButton, PillTabs, Screen, SplitView, Stack } from '@/components';
import { PhotoAvatar } from '@/components/photos';
import { useRecord } from '@/hooks/useRecords';
import { useWide } from '@/hooks/useWide';
import { useNav, useParams } from '@/navigation';
import { space } from '@/theme';
import { RecordMissing } from './RecordMissing';
import type { HorseTab } from './routes';
import { DivisionsTab } from './tabs/DivisionsTab';
import { HealthTab } from './tabs/HealthTab';
import { NutritionTab } from './tabs/NutritionTab';
import { OverviewTab } from './tabs/OverviewTab';
import { RunsTab } from './tabs/RunsTab';
import type { HorseTabProps } from './tabs/tab-props';
import { VideosTab } from './tabs/VideosTab';

const TABS: { value: HorseTab; label: string; Body: ComponentType<HorseTabProps> }[] = [
  { value: 'overview', label: 'Overview', Body: OverviewTab },
  { value: 'runs', label: 'Runs', Body: RunsTab },
  { value: 'videos', label: 'Videos', Body: VideosTab },
  { value: 'health', label: 'Health', Body: HealthTab },
  { value: 'nutrition', label: 'Nutrition', Body: NutritionTab },
  { value: 'divisions', label: 'Divisions', Body: DivisionsTab },
];

export function HorseScreen(): ReactElement {
  const nav = useNav();
  const wide = useWide();
  const params = useParams<'Horse'>();
  const horse = useRecord('horse', params.horseId);
  const [chosen, setChosen] = useState(params.tab);
  if (!horse) return <RecordMissing noun="horse" />;

  // When wide, the overview has a pane of its own.
  const tabs = wide ? TABS.slice(1) : TABS;
  const shown = tabs.find((tab) => tab.value === chosen) ?? tabs[0];
  const tabbed = (
    <Stack grow gap="sm">
      <Stack style={styles.tabs}>
        <PillTabs label="Sections" options={tabs} value={shown?.value} onChange={setChosen} />
      </Stack>
      {shown && <shown.Body horse={horse} />}
    </Stack>
  );

  return (
    <Screen
      width="chart"
      header={
        <BackHeader
          title={horse.name}
          leading={<PhotoAvatar size={36} name={horse.name} photoUrl={horse.photoUrl} />}
          actions={
            <IconButton
              icon="create-outline"
              label="Edit horse"
              onPress={() => nav.navigate('HorseForm', { horseId: horse.id })}
            />
          }
        />
      }
    >
      {wide ? <SplitView left={<OverviewTab horse={horse} />} right={tabbed} /> : tabbed}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingLeft: space.xl } });
