import type { RecordOf } from '@barrel/domain/records/registry';
import { gapToWinner } from '@barrel/domain/rules/division-split';
import { runEarningsCents } from '@barrel/domain/rules/ledger';
import { formatOfficialTime, formatPlacing } from '@barrel/domain/rules/run-result';
import { formatDay } from '@barrel/domain/values/day';
import { formatCents, formatCentsShort, toCents } from '@barrel/domain/values/money';
import { formatRunTime } from '@barrel/domain/values/time';
import { dotted } from '@barrel/domain/values/words';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Badge, Card, DetailLine, Divider, Icon, Row, Text } from '@/components';
import { useRecord } from '@/hooks/useRecords';
import { radius } from '@/theme';
import { describeGap } from './describe-gap';

type Run = RecordOf<'run'>;

const dollars = (amount: number): string => formatCents(toCents(amount));

function RunDetails({ run }: { run: Run }): ReactElement {
  const gap = gapToWinner(run) ?? -1;
  return (
    <>
      {run.winningTimeSec !== null && (
        <DetailLine label="Winning time" value={`${formatRunTime(run.winningTimeSec)} s`} />
      )}
      {gap > 0 && <DetailLine label="Gap" value={describeGap(gap)} />}
      {run.split ? <DetailLine label="Split" value={run.split} /> : null}
      <DetailLine label="Entry fee" value={dollars(run.fee)} />
      <DetailLine label="Winnings" value={dollars(run.winnings)} />
      {run.sidePots.map((pot, index) => (
        <Fragment key={index}>
          <Divider />
          <Text variant="label" tone="muted">
            {dotted('Side pot', pot.name)}
          </Text>
          <DetailLine label="Fee" value={dollars(pot.fee)} />
          <DetailLine label="Winnings" value={dollars(pot.winnings)} />
        </Fragment>
      ))}
      {run.notes ? (
        <>
          <Divider />
          <Text selectable>{run.notes}</Text>
        </>
      ) : null}
    </>
  );
}

interface RunCardProps {
  run: Run;
  open: boolean;
  /** Without it, the card stays as it is. */
  onToggle?: () => void;
  /** Under the details. */
  children?: ReactNode;
}

export function RunCard({ run, open, onToggle, children }: RunCardProps): ReactElement {
  const event = useRecord('event', run.eventId);
  const arena = useRecord('arena', run.arenaId);
  const goRound = event?.goRounds.find((each) => each.id === run.goRoundId);
  const title = event?.name ?? arena?.name;
  const won = runEarningsCents(run);
  const hasBadges = Boolean(run.division || run.placing || goRound || run.penalty);
  return (
    <Card
      gap="xs"
      onPress={onToggle}
      expanded={open}
      highlighted={open && Boolean(onToggle)}
      style={{ borderRadius: radius.hero }}
      footer={
        open && (
          <>
            <RunDetails run={run} />
            {children}
          </>
        )
      }
    >
      {hasBadges && (
        <Row wrap gap="sm">
          {run.division ? <Badge tone="blue" label={run.division} /> : null}
          {run.placing !== null && <Badge label={formatPlacing(run.placing)} />}
          {goRound && <Badge tone="violet" label={goRound.label} />}
          {run.penalty && <Badge tone="red" icon="alert-circle-outline" label="Knocked barrel" />}
        </Row>
      )}
      {title ? (
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      <Row gap="sm">
        <Text variant="display" tone={run.timeSec === null ? 'muted' : 'text'} tabular>
          {formatOfficialTime(run.timeSec)}
          {run.timeSec !== null && (
            <Text variant="strong" tone="muted">
              {' s'}
            </Text>
          )}
        </Text>
        {run.placing === 1 && <Icon name="trophy" tone="amber" />}
        <Text variant="subheading" tone="green" align="right" grow tabular>
          {won > 0 ? formatCentsShort(won) : ''}
        </Text>
        {onToggle && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
      </Row>
      <Text variant="small" tone="muted">
        {dotted(formatDay(run.date, 'EEE, MMM d, yyyy'), event && arena?.name)}
      </Text>
    </Card>
  );
}
