import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type Role } from 'react-native';
import { fills, makeStyles, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
  /** A second line, in pickers. */
  detail?: string | null;
  disabled?: boolean;
}

/** One choice among options. */
export interface ChoiceProps<T> {
  /** The spoken name of the whole group. */
  label: string;
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => unknown;
}

interface ChipProps {
  label: string;
  onPress: Action;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  /** Shows a caret, for a chip that opens a sheet. */
  opens?: boolean;
  /** The look of an "add" chip. */
  dashed?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  opens,
  dashed,
  spokenLabel,
  ...control
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'white' : 'text';
  return (
    <Touchable
      {...control}
      role={role}
      label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
    >
      <View style={[styles.chip, dashed && styles.dashed, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="smallStrong" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {opens && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines, where the usual row scrolls sideways. */
  wrap?: boolean;
  role?: Role;
  label?: string;
}

export function ChipRow({ children, wrap, role, label }: ChipRowProps): ReactElement {
  const styles = useStyles();
  const row = (
    <View role={role} aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {children}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {row}
    </ScrollView>
  );
}

export function Chips<T>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<T> & { wrap?: boolean }): ReactElement {
  return (
    <ChipRow role="radiogroup" label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

interface MultiChipsProps<T> extends Pick<ChoiceProps<T>, 'label' | 'options'> {
  values: readonly T[];
  onChange: (values: T[]) => unknown;
}

export function MultiChips<T>({
  label,
  options,
  values,
  onChange,
}: MultiChipsProps<T>): ReactElement {
  return (
    <ChipRow role="group" label={label} wrap>
      {options.map(({ value, label: name, icon, disabled }) => {
        const on = values.includes(value);
        return (
          <Chip
            key={String(value)}
            role="checkbox"
            label={name}
            icon={on ? 'checkmark' : icon}
            disabled={disabled}
            selected={on}
            onPress={() => onChange(on ? values.filter((v) => v !== value) : [...values, value])}
          />
        );
      })}
    </ChipRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Chips scroll out under the page's margin, which shows that there are more.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    maxWidth: 240,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.edge },
  selected: { backgroundColor: fills.blue, borderColor: fills.blue },
}));
