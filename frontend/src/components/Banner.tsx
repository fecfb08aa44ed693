import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import type { LabelledAction } from './Headers';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  red: 'alert-circle-outline',
  amber: 'warning-outline',
  green: 'checkmark-circle-outline',
  blue: 'information-circle-outline',
  violet: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  /** `red` interrupts a screen reader; `neutral` is the quiet strip. */
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string | null;
  action?: LabelledAction;
  children?: ReactNode;
}

export function Banner({
  tone = 'blue',
  icon = ICONS[tone],
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  return (
    <Card tone={tone} edge={tone === 'neutral' ? undefined : tone}>
      <Row
        role={tone === 'red' ? 'alert' : 'status'}
        aria-live={tone === 'red' ? 'assertive' : 'polite'}
      >
        <Icon name={icon} tone={tone} />
        <Stack grow gap="xs">
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
          {children}
        </Stack>
        {action && (
          <Stack style={{ maxWidth: '40%' }}>
            <Button small variant={tone === 'red' ? 'danger' : 'primary'} {...action} />
          </Stack>
        )}
      </Row>
    </Card>
  );
}
