import type { Fields } from '@barrel/domain/records/registry';
import type { ReactElement } from 'react';
import { Button, Card, Columns, Stack, Text, useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';
import type { SetAside } from '@/core/records';
import { useRecord } from '@/hooks/useRecords';
import { describeEdit } from './describe-edit';

function Side({ heading, value }: { heading: string; value: string }): ReactElement {
  return (
    <Card tone="neutral" padding="md" gap="xs" style={{ flexGrow: 1, borderRadius: 12 }}>
      <Text variant="caption" tone="muted">
        {heading}
      </Text>
      <Text selectable>{value}</Text>
    </Card>
  );
}

export function SetAsideCard({ aside }: { aside: SetAside }): ReactElement {
  const { records } = useRider();
  const confirm = useConfirm();
  const current = useRecord(aside.kind, aside.id);
  const { title, explanation, lines } = describeEdit(
    aside,
    (kind, id) => (id === aside.id ? current : records.get(kind, id)) as Fields | undefined,
  );

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: 'Discard your change?',
      message: 'This can’t be undone.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (sure) await records.discard(aside);
  }

  return (
    <Card
      edge="amber"
      gap="md"
      footer={
        <Columns>
          <Button variant="secondary" label="Discard" onPress={discard} />
          <Button label="Use mine" onPress={() => records.insist(aside)} />
        </Columns>
      }
    >
      <Stack gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {explanation}
        </Text>
      </Stack>
      {lines.map(({ label, mine, theirs }) => (
        <Stack key={label} gap="xs">
          <Text variant="label" tone="muted">
            {label}
          </Text>
          {theirs === undefined ? (
            <Text selectable>{mine}</Text>
          ) : (
            <Columns gap="sm">
              <Side heading="Yours" value={mine} />
              <Side heading="Saved now" value={theirs} />
            </Columns>
          )}
        </Stack>
      ))}
    </Card>
  );
}
