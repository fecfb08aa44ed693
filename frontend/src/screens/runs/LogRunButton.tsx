import type { ReactElement } from 'react';
import { ActionTile } from '@/components';
import { useNav } from '@/navigation';

export function LogRunButton(): ReactElement {
  const nav = useNav();
  return (
    <ActionTile
      tone="blue"
      icon="stopwatch-outline"
      label="Log a run"
      onPress={() => nav.navigate('RunForm')}
    />
  );
}
