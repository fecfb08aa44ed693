import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '@/theme';
import { Button } from './Button';
import type { LabelledAction } from './Headers';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './useAction';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  action?: LabelledAction;
  /** Less tall, for one section of a page. */
  compact?: boolean;
  children?: ReactNode;
}

function Notice({
  icon,
  title,
  message,
  action,
  compact,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <>
      <Icon name={icon} size={compact ? 32 : 48} tone="muted" />
      <Text variant={compact ? 'strong' : 'subheading'} align="center">
        {title}
      </Text>
      <Text variant={compact ? 'small' : 'body'} tone="muted" align="center">
        {message}
      </Text>
      {action && (
        <View style={!compact && { minWidth: 180, marginTop: space.sm }}>
          <Button small={compact} {...action} />
        </View>
      )}
      {children}
    </>
  );
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles.dashed, props.compact && styles.compact]}>
      <Notice {...props} />
    </View>
  );
}

interface LoadFailureProps {
  offline?: boolean;
  title?: string;
  message?: string;
  onRetry?: Action;
}

export function LoadFailure({ offline, title, message, onRetry }: LoadFailureProps): ReactElement {
  return (
    <View role="alert" style={useStyles().notice}>
      <Notice
        icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={title ?? (offline ? 'You’re offline' : 'Couldn’t load this')}
        message={
          message ??
          (offline ? 'This needs a connection. Try again when you have signal.' : 'Try again.')
        }
        action={onRetry && { label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  const color = useTheme().tones.blue.ink;
  return (
    <View style={useStyles().notice}>
      <ActivityIndicator aria-label={label} size="large" color={color} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: space.huge,
  },
  dashed: {
    borderRadius: radius.hero,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  compact: { paddingVertical: space.xl },
}));
