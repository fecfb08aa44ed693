import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { points, useTheme, type Space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the free room of its parent. A number is its share: 2 beside 1. */
  grow?: boolean | number;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = { gap: points(gap), alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow ? { flex: Number(grow) } : null, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

interface ColumnsProps {
  children: ReactNode;
  /** Each child's share of the width. Equal by default. */
  shares?: readonly number[];
  gap?: Space;
}

/** Related fields or buttons side by side. */
export function Columns({ children, shares, gap }: ColumnsProps): ReactElement {
  return (
    <Row gap={gap} align="stretch">
      {Children.toArray(children).map((child, index) => (
        <Stack key={(child as ReactElement).key} grow={shares?.[index] ?? 1}>
          {child}
        </Stack>
      ))}
    </Row>
  );
}

interface GridProps {
  children: ReactNode;
  columns?: number;
  gap?: Space;
}

/** Equal cells that wrap. For a handful of items; a long list belongs in a List. */
export function Grid({ children, columns = 2, gap = 'md' }: GridProps): ReactElement {
  const half = points(gap) / 2;
  return (
    <View style={[styles.row, styles.wrap, { margin: -half }]}>
      {Children.toArray(children).map((child) => (
        <View
          key={(child as ReactElement).key}
          style={{ width: `${100 / columns}%`, padding: half }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

export function Divider({ vertical }: { vertical?: boolean }): ReactElement {
  const backgroundColor = useTheme().colors.hairline;
  return <View style={[vertical ? styles.upright : styles.level, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  level: { height: 1, alignSelf: 'stretch' },
  upright: { width: 1, alignSelf: 'stretch' },
});
