import { StatusBar } from 'expo-status-bar';
import { Provider as StoreProvider } from 'jotai';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import LaunchGate from './src/LaunchGate.js';
import RootNavigator from './src/RootNavigator.js';
import DecorativeIcon from './src/components/common/DecorativeIcon.js';
import SnackbarHost from './src/components/common/SnackbarHost.js';
import TapGuard from './src/components/common/TapGuard.js';
import { ServicesContext } from './src/components/hooks/useServices.js';
import { darkTheme, lightTheme } from './src/styles/theme.js';

const PAPER_SETTINGS = { icon: DecorativeIcon };

const App = ({ services }) => (
  <ServicesContext value={services}>
    <StoreProvider store={services.store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <TapGuard>
            <PaperProvider
              settings={PAPER_SETTINGS}
              theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
              <StatusBar style="auto" />
              <LaunchGate>
                <RootNavigator />
                <SnackbarHost />
              </LaunchGate>
            </PaperProvider>
          </TapGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  </ServicesContext>
);

export default App;
