import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/theme';
import { Button } from './Button';
import { Chip, type Option } from './Chips';
import { Icon, type IconName } from './Icon';
import { SearchField } from './Input';
import { Row, Stack } from './Layout';
import { matchesSearch } from './matches-search';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this many options on, the sheet gains a search field and virtualises its rows. */
const LONG_FROM = 9;

export interface PickerProps<T> {
  options: readonly Option<T>[];
  value: T | null | undefined;
  /** Gets null from the "none" row. */
  onChange: (value: T | null) => unknown;
  /** Adds a first row that picks nothing: "No horse", "All seasons". */
  noneLabel?: string;
  /** A button under the rows. It closes the sheet, and is given the text searched for. */
  add?: { label: string; onPress: (searched: string) => unknown };
}

export function PickerSheet<T>({
  title,
  options,
  value,
  onChange,
  noneLabel,
  add,
  onClose,
}: PickerProps<T> & { title: string; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const long = options.length >= LONG_FROM;
  const rows: Option<T | null>[] = [
    ...(noneLabel && !search ? [{ value: null, label: noneLabel }] : []),
    ...options.filter((option) => matchesSearch(search, option.label, option.detail)),
  ];

  const renderRow = (option: Option<T | null>): ReactElement => {
    const chosen = option.value === (value ?? null);
    return (
      <Touchable
        key={long ? undefined : String(option.value)}
        role="radio"
        aria-checked={chosen}
        disabled={option.disabled}
        style={styles.row}
        onPress={() => {
          onClose();
          return onChange(option.value);
        }}
      >
        <Row>
          {option.icon && <Icon name={option.icon} tone="muted" />}
          <Stack grow gap="none">
            <Text variant="strong" tone={chosen ? 'blue' : 'text'}>
              {option.label}
            </Text>
            {option.detail ? (
              <Text variant="small" tone="muted">
                {option.detail}
              </Text>
            ) : null}
          </Stack>
          {chosen && <Icon name="checkmark" tone="blue" />}
        </Row>
      </Touchable>
    );
  };

  const addButton = add && (
    <Button
      variant="tinted"
      icon="add"
      label={add.label}
      onPress={() => {
        onClose();
        return add.onPress(search.trim());
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} tall={long} footer={addButton}>
      {long && <SearchField label="Search" value={search} onChange={setSearch} />}
      {rows.length === 0 ? (
        <Text tone="muted">
          {search ? 'Nothing matches that search.' : 'Nothing to choose yet.'}
        </Text>
      ) : (
        <View role="radiogroup" aria-label={title} style={long && styles.fill}>
          {long ? (
            <FlashList
              data={rows}
              keyExtractor={(option) => String(option.value)}
              renderItem={({ item }) => renderRow(item)}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
            />
          ) : (
            rows.map(renderRow)
          )}
        </View>
      )}
    </Sheet>
  );
}

/** A filter chip that opens a picker, and shows what was picked. It belongs in a ChipRow. */
export function PickerChip<T>({
  label,
  icon,
  ...picker
}: PickerProps<T> & { label: string; icon?: IconName }): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find((option) => option.value === picker.value);
  return (
    <>
      <Chip
        opens
        icon={icon}
        label={chosen?.label ?? label}
        spokenLabel={chosen ? `${label}: ${chosen.label}` : label}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...picker} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: {
    minHeight: 56,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
