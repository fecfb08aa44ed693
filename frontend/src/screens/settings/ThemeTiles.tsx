import type { ReactElement } from 'react';
import { Icon, Row, Text, Touchable, type IconName } from '@/components';
import { useAppearance, type Appearance } from '@/context/ThemeContext';
import { makeStyles, space } from '@/theme';

const CHOICES: { value: Appearance; label: string; icon: IconName }[] = [
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
];

export function ThemeTiles(): ReactElement {
  const styles = useStyles();
  const { appearance, setAppearance } = useAppearance();
  return (
    <Row role="radiogroup" aria-label="Theme">
      {CHOICES.map(({ value, label, icon }) => {
        const chosen = value === appearance;
        const tone = chosen ? 'blue' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={chosen}
            label={label}
            style={[styles.tile, chosen && styles.chosen]}
            onPress={() => setAppearance(value)}
          >
            <Icon name={icon} size={24} tone={tone} />
            <Text variant="label" tone={tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: tones.blue.ink,
    backgroundColor: tones.blue.tint,
    boxShadow: `0 0 0 1px ${tones.blue.ink}`,
  },
}));
