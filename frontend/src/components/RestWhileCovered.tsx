import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

const NEVER = new Promise<never>(() => {});

function Gate({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : use(NEVER);
}

/**
 * A browser gives a covered screen no size, so a list there mounts hundreds of rows trying to fill
 * it. Suspended, the list keeps its state and scroll position, and draws nothing until uncovered.
 */
export function RestWhileCovered({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'web') return children;
  return (
    <Suspense>
      <Gate>{children}</Gate>
    </Suspense>
  );
}
