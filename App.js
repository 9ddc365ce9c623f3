import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DoubleTapGuard, Icon, OverlayHost, RootMessages } from './src/components';
import { RootNavigator } from './src/navigation';
import { createAppStore, reload, selectHasUnsavedSteps, storeWaiting } from './src/redux';
import { CrashScreen } from './src/screens';
import { connectDevice } from './src/storage/device';
import { ColorsContext, FONT_FILES, useSystemTheme } from './src/theme';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };
const thisDevice = connectDevice();

// The splash screen stays until the stored data is read, in place of a blank one.
SplashScreen.preventAutoHideAsync();

function HideSplashScreen() {
  useEffect(() => SplashScreen.hide(), []);
  return null;
}

function useAppStore(device) {
  const [app] = useState(() => createAppStore(device));
  const { dispatch, getState } = app.store;
  useEffect(
    () => device.askBeforeClosing(() => selectHasUnsavedSteps(getState())),
    [device, getState],
  );
  useEffect(() => device.onChangeInOtherTab(() => dispatch(reload())), [device, dispatch]);
  useEffect(() => {
    // Going to the background may be the last chance to store a tap whose write failed.
    const subscription = AppState.addEventListener('change', () => dispatch(storeWaiting()));
    return () => subscription?.remove();
  }, [dispatch]);
  return app;
}

export default function App({ device = thisDevice }) {
  const { store, persistor } = useAppStore(device);
  const theme = useSystemTheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <ColorsContext value={theme.colors}>
              <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
                <StatusBar style="light" />
                <PersistGate persistor={persistor}>
                  <HideSplashScreen />
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <DoubleTapGuard>
                      <OverlayHost>
                        <RootNavigator theme={theme.navigation} />
                        <RootMessages />
                      </OverlayHost>
                    </DoubleTapGuard>
                  </ErrorBoundary>
                </PersistGate>
              </PaperProvider>
            </ColorsContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
