import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { points, space, type Space } from '@/theme';
import { Screen, type ScreenProps } from './Screen';
import type { Action } from './useAction';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: Action;
  gap?: Space;
  /** The padding at each side. */
  gutter?: Space;
  /** Centres short content between top and bottom. */
  centered?: boolean;
}

/** The padded, scrolling part of a page. */
export function ScrollBody({
  children,
  onRefresh,
  gap = 'lg',
  gutter = 'xl',
  centered,
}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      // A page of plain text must still scroll from a keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        centered && styles.centered,
        { gap: points(gap), paddingHorizontal: points(gutter) },
      ]}
    >
      {children}
    </ScrollView>
  );
}

export function Page({
  header,
  footer,
  width,
  ...body
}: ScreenProps & ScrollBodyProps): ReactElement {
  return (
    <Screen header={header} footer={footer} width={width}>
      <ScrollBody {...body} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.huge },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
