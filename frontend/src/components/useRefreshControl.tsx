import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { fills, useTheme } from '@/theme';
import { useAction, type Action } from './useAction';

export function useRefreshControl(
  onRefresh: Action | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { run, busy } = useAction(onRefresh);
  const tint = useTheme().tones.blue.ink;
  return (
    onRefresh && (
      <RefreshControl refreshing={busy} onRefresh={run} tintColor={tint} colors={[fills.blue]} />
    )
  );
}
