import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { space } from '@/theme';
import { Stack } from './Layout';
import { RestWhileCovered } from './RestWhileCovered';
import { Screen, type ScreenProps } from './Screen';
import { SectionLabel } from './SectionLabel';
import type { Action } from './useAction';
import { useRefreshControl } from './useRefreshControl';

export interface ListProps<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
  /** Rows are recycled: one that holds state needs a `key` of its own. */
  renderItem: (item: T) => ReactNode;
  /** A heading is drawn wherever this changes from one item to the next. */
  sectionOf?: (item: T) => string;
  /** Words a heading. It runs only for those on screen, so slow formatting belongs here. */
  sectionTitle?: (section: string) => string;
  empty: ReactNode;
  /** Scrolls with the list, above the items: search, chips, totals. */
  top?: ReactNode;
  bottom?: ReactNode;
  twoColumnsWhenWide?: boolean;
  onRefresh?: Action;
  onEndReached?: () => void;
}

type Line<T> = { kind: 'heading'; title: string; first: T } | { kind: 'item'; item: T };

function toLines<T>(items: readonly T[], sectionOf?: (item: T) => string): Line<T>[] {
  const lines: Line<T>[] = [];
  let section: string | undefined;
  for (const item of items) {
    const title = sectionOf?.(item);
    if (title && title !== section) lines.push({ kind: 'heading', title, first: item });
    section = title;
    lines.push({ kind: 'item', item });
  }
  return lines;
}

/** A virtualised list that fills its parent. */
export function List<T>({
  items,
  keyOf,
  renderItem,
  sectionOf,
  sectionTitle = (section) => section,
  empty,
  top,
  bottom,
  twoColumnsWhenWide,
  onRefresh,
  onEndReached,
}: ListProps<T>): ReactElement {
  const columns = useWide() && twoColumnsWhenWide ? 2 : 1;
  const lines = useMemo(() => toLines(items, sectionOf), [items, sectionOf]);
  return (
    <RestWhileCovered>
      <FlashList
        key={columns}
        data={lines}
        numColumns={columns}
        keyExtractor={(line) =>
          line.kind === 'item' ? keyOf(line.item) : `heading:${keyOf(line.first)}`
        }
        getItemType={(line) => line.kind}
        overrideItemLayout={(layout, line) => {
          layout.span = line.kind === 'heading' ? columns : 1;
        }}
        renderItem={({ item: line }) => (
          <View style={styles.cell}>
            {line.kind === 'item' ? (
              renderItem(line.item)
            ) : (
              <SectionLabel title={sectionTitle(line.title)} />
            )}
          </View>
        )}
        ListHeaderComponent={top ? <Stack style={styles.cell}>{top}</Stack> : null}
        ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
        ListFooterComponent={bottom ? <Stack style={styles.cell}>{bottom}</Stack> : null}
        // Left on, it keeps a new first row scrolled out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={useRefreshControl(onRefresh)}
        onEndReached={onEndReached}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </RestWhileCovered>
  );
}

export function ListPage<T>({
  header,
  footer,
  width,
  ...list
}: Omit<ScreenProps, 'children'> & ListProps<T>): ReactElement {
  return (
    <Screen header={header} footer={footer} width={width}>
      <List {...list} />
    </Screen>
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl - HALF_GAP, paddingBottom: space.huge },
  cell: { padding: HALF_GAP },
});
