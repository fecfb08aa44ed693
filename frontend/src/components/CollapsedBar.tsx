import { useState, type ReactElement, type ReactNode } from 'react';
import { radius } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface CollapsedBarProps {
  title: string;
  count: number;
  children: ReactNode;
}

/** Folds away archived or ended things. With none, it draws nothing. */
export function CollapsedBar({ title, count, children }: CollapsedBarProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (count === 0) return null;
  return (
    <Stack>
      <Card
        tone="neutral"
        expanded={open}
        onPress={() => setOpen(!open)}
        style={{ borderRadius: radius.button }}
      >
        <Row>
          <Text variant="strong" tone="muted" grow>{`${title} (${count})`}</Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Row>
      </Card>
      {open && children}
    </Stack>
  );
}
