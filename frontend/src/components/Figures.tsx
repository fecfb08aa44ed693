import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type Ink } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider, Grid, Row, Stack } from './Layout';
import { Text } from './Text';
import type { Action } from './useAction';

export interface Figure {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Ink;
}

/** How many characters of 22-point figures fit across a small phone. */
const CHARACTERS_ACROSS = 21;

/** One size for all, stepped down until the longest figure fits its column unbroken. */
function figureSize(figures: readonly Figure[]): number {
  const across = Math.max(...figures.map((figure) => figure.value.length)) * figures.length;
  return Math.max(13, Math.min(22, Math.floor((22 * CHARACTERS_ACROSS) / across)));
}

function FigureCell({ figure, size }: { figure: Figure; size: number }): ReactElement {
  const { label, value, icon, tone } = figure;
  return (
    <Stack accessible role="group" aria-label={`${label}: ${value}`} align="center" gap="xs">
      {icon && <Icon name={icon} tone={tone ?? 'blue'} />}
      <Text variant="heading" align="center" tone={icon ? 'text' : tone} style={{ fontSize: size }}>
        {value}
      </Text>
      <Text variant="label" tone="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

/** Equal cards side by side, one figure in each. */
export function FigureTiles({
  figures,
}: {
  figures: readonly (Figure & { onPress?: Action })[];
}): ReactElement {
  const size = figureSize(figures);
  return (
    <Row align="stretch">
      {figures.map((figure) => (
        <Card key={figure.label} onPress={figure.onPress} style={styles.tile}>
          <FigureCell figure={figure} size={size} />
        </Card>
      ))}
    </Row>
  );
}

/** Two or three totals on one inset ground. */
export function TotalsBoard({ figures }: { figures: readonly Figure[] }): ReactElement {
  const size = figureSize(figures);
  return (
    <Card tone="neutral" padding="none">
      <Row gap="xs" align="stretch" style={styles.board}>
        {figures.map((figure, index) => (
          <Fragment key={figure.label}>
            {index > 0 && <Divider vertical />}
            <Stack grow>
              <FigureCell figure={figure} size={size} />
            </Stack>
          </Fragment>
        ))}
      </Row>
    </Card>
  );
}

/** Facts in two columns. One with no value is left out. */
export function SpecGrid({
  specs,
}: {
  specs: readonly { label: string; value: string | null | undefined }[];
}): ReactElement {
  return (
    <Grid gap="sm">
      {specs
        .filter((spec) => spec.value)
        .map(({ label, value }) => (
          <Card key={label} tone="neutral" gap="xs" style={styles.spec}>
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
          </Card>
        ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  board: { paddingVertical: 18, paddingHorizontal: 8 },
  spec: { flexGrow: 1, borderRadius: radius.button },
});
