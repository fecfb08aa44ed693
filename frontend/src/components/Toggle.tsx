import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { fills, TOUCH_TARGET, useTheme, WHITE } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { useAction } from './useAction';

export interface ToggleProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** react-native-web takes the colour of a switched-on thumb from a prop of its own. */
const WEB_THUMB = { activeThumbColor: WHITE };

/** A labelled switch. The words toggle it too, which makes the target thumb-sized. */
export function Toggle({ label, help, value, onChange, disabled }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const change = useAction(onChange).run;
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => change(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {help ? (
          <Text variant="small" tone="muted">
            {help}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        {...WEB_THUMB}
        aria-label={label}
        // The phone's Switch does not translate aria-* props.
        accessibilityLabel={label}
        value={value}
        onValueChange={change}
        disabled={disabled}
        thumbColor={WHITE}
        trackColor={{ true: fills.blue, false: colors.edge }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
