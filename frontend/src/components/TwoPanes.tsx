import type { ReactElement, ReactNode } from 'react';
import { useWide } from '@/hooks/useWide';
import { Divider, Row, Stack } from './Layout';
import { ScrollBody } from './Page';
import type { Action } from './useAction';

interface PanesProps {
  left: ReactNode;
  right: ReactNode;
  shares?: readonly [number, number];
}

/** Two panes side by side, each of which scrolls itself (a ScrollBody or a List). */
export function SplitView({ left, right, shares = [10, 13] }: PanesProps): ReactElement {
  return (
    <Row grow gap="none" align="stretch">
      <Stack grow={shares[0]}>{left}</Stack>
      <Divider vertical />
      <Stack grow={shares[1]}>{right}</Stack>
    </Row>
  );
}

/** The body of a Screen: two scrolling panes when wide, one scrolling column otherwise. */
export function TwoPanes({
  left,
  right,
  shares,
  onRefresh,
}: PanesProps & { onRefresh?: Action }): ReactElement {
  return useWide() ? (
    <SplitView
      shares={shares}
      left={<ScrollBody onRefresh={onRefresh}>{left}</ScrollBody>}
      right={<ScrollBody onRefresh={onRefresh}>{right}</ScrollBody>}
    />
  ) : (
    <ScrollBody onRefresh={onRefresh}>
      {left}
      {right}
    </ScrollBody>
  );
}
