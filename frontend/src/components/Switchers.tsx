import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fills, makeStyles, radius, space } from '@/theme';
import { ChipRow, type ChoiceProps } from './Chips';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The sections of a detail screen, in one scrolling row. */
export function PillTabs<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <ChipRow role="tablist" label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Text variant="smallStrong" tone={selected ? 'white' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

/** Two to four equal choices in one track. */
export function Segmented<T>({
  label,
  options,
  value,
  onChange,
  iconsOnly,
}: ChoiceProps<T> & { iconsOnly?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'white' : 'muted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={selected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={!iconsOnly && styles.share}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
              {!iconsOnly && (
                <Text variant="smallStrong" tone={tone} align="center">
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  share: { flex: 1 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
  },
  selected: { backgroundColor: fills.blue },
}));
