import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Scheme, type Theme } from '@/theme/tokens';

export type Appearance = Scheme | 'system';

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => Promise<void>;
}

const STORAGE_KEY = 'appearance';

const ThemeContext = createContext<Theme>(themes.light);
const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Draws nothing until the remembered choice is read, so that the wrong scheme never flashes. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, remember] = useState<Appearance | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (stored) => remember(stored === 'light' || stored === 'dark' ? stored : 'system'),
      () => remember('system'),
    );
  }, []);

  const setting = useMemo(
    () =>
      appearance && {
        appearance,
        setAppearance: (chosen: Appearance) => {
          remember(chosen);
          return AsyncStorage.setItem(STORAGE_KEY, chosen);
        },
      },
    [appearance],
  );

  if (!appearance) return null;
  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={themes[appearance === 'system' ? system : appearance]}>
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance needs a ThemeProvider above it.');
  return setting;
}
