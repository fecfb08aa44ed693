import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogOutlet } from '@/components/Dialog';
import { DialogProvider } from '@/context/DialogContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { Navigator } from '@/navigation/Navigator';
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
            <Navigator />
          </DialogProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
