import { KINDS, type RecordOf } from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, Icon, Row, SectionLabel, Text, Touchable } from '@/components';
import { useRider } from '@/context/SessionContext';
import { DayField, FormSheet, SegmentedField, TextField, useAppForm } from '@/forms';
import { useNewId, useRecords } from '@/hooks/useRecords';
import { space } from '@/theme';

type Goal = RecordOf<'goal'>;
type Horizon = Goal['horizon'];

const HORIZONS = [
  { value: 'short', label: 'Short term' },
  { value: 'long', label: 'Long term' },
];
const PROMPTS: Record<Horizon, string> = {
  short: 'Add what you are working on this season.',
  long: 'Add where you want to be in a few years.',
};

const goalForm = KINDS.goal.fields;

/** Open goals first, the soonest target on top. Those with no target follow, oldest first. */
const placeOf = (goal: Goal): string =>
  `${Number(goal.done)} ${goal.targetDate ?? '9999'} ${goal.createdAt}`;

interface SheetProps {
  horizon: Horizon;
  opened?: Goal;
  onClose: () => void;
}

function GoalSheet({ horizon, opened, onClose }: SheetProps): ReactElement {
  const { records } = useRider();
  const newId = useNewId();
  const id = opened?.id ?? newId;
  const form = useAppForm(goalForm, opened ?? { horizon, text: '', targetDate: null });
  return (
    <FormSheet
      title={opened ? 'Edit goal' : 'Add goal'}
      form={form}
      onSave={(values) => records.saveForm('goal', id, opened, values)}
      onClose={onClose}
      remove={
        opened && {
          label: 'Delete goal',
          question: 'Delete this goal?',
          onConfirm: () => records.remove('goal', id),
        }
      }
    >
      <TextField control={form.control} name="text" label="Goal" kind="multiline" />
      <SegmentedField control={form.control} name="horizon" label="Term" options={HORIZONS} />
      <DayField control={form.control} name="targetDate" label="Target date" optional />
    </FormSheet>
  );
}

function GoalRow({ goal, onEdit }: { goal: Goal; onEdit: () => void }): ReactElement {
  const { records } = useRider();
  const { id, text, targetDate, done } = goal;
  const due = targetDate ? `By ${formatDay(targetDate)}` : '';
  return (
    <Row gap="none">
      <Touchable
        role="checkbox"
        aria-checked={done}
        label={text}
        style={styles.box}
        onPress={() => records.update('goal', id, { done: !done })}
      >
        <Icon
          name={done ? 'checkbox' : 'square-outline'}
          size={24}
          tone={done ? 'green' : 'muted'}
        />
      </Touchable>
      <Touchable label={`Edit goal: ${text} ${due}`.trim()} style={styles.words} onPress={onEdit}>
        <Text variant="strong" struck={done}>
          {text}
        </Text>
        {targetDate && (
          <Text variant="small" tone="muted">
            {due}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

export function Goals({ horizon }: { horizon: Horizon }): ReactElement {
  const goals = useRecords('goal')
    .filter((goal) => goal.horizon === horizon)
    .sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
  const [sheet, setSheet] = useState<{ opened?: Goal }>();
  return (
    <>
      <SectionLabel
        title={horizon === 'short' ? 'Short-term goals' : 'Long-term goals'}
        add={{ label: `Add ${horizon}-term goal`, onPress: () => setSheet({}) }}
      />
      {goals.length > 0 ? (
        <Card padding="xs" gap="none">
          {goals.map((goal) => (
            <GoalRow key={goal.id} goal={goal} onEdit={() => setSheet({ opened: goal })} />
          ))}
        </Card>
      ) : (
        <EmptyState compact icon="flag-outline" title="No goals yet" message={PROMPTS[horizon]} />
      )}
      {sheet && <GoalSheet horizon={horizon} {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center' },
  words: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
});
