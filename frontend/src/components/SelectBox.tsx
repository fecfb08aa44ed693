import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './Input';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

interface SelectBoxProps {
  label: string;
  /** What is chosen, if anything. */
  text?: string | null;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  onPress: Action;
  onClear?: Action;
}

/** Looks like a field, and opens something to choose from. */
export function SelectBox({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  invalid,
  onPress,
  onClear,
}: SelectBoxProps): ReactElement {
  const input = useInputStyles();
  const clearable = onClear && Boolean(text);
  return (
    <View style={[input.box, invalid && input.invalid]}>
      <Touchable label={`${label}: ${text ?? placeholder}`} onPress={onPress} style={styles.press}>
        <Row gap="sm">
          <Text grow tone={text ? 'text' : 'muted'} numberOfLines={2}>
            {text ?? placeholder}
          </Text>
          {!clearable && <Icon name={icon} size={18} tone="muted" />}
        </Row>
      </Touchable>
      {clearable && (
        <IconButton icon="close-circle" tone="muted" label={`Clear ${label}`} onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ press: { flex: 1, paddingHorizontal: 14 } });
