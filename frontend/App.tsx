import { StatusBar } from 'expo-status-bar';
import { Suspense, useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogOutlet } from '@/components/Dialog';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { DialogProvider } from '@/context/DialogContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { Launching, SessionGate } from '@/navigation/SessionGate';
import { prepareOfflineStart } from '@/platform/offline-start';

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

export function App(): ReactElement {
  useEffect(() => prepareOfflineStart(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <DialogProvider>
            <ThemedStatusBar />
            <DialogOutlet />
            <ErrorBoundary>
              <Suspense fallback={<Launching />}>
                <SessionGate />
              </Suspense>
            </ErrorBoundary>
          </DialogProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
