import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { PortalProvider } from '@gorhom/portal';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { NoticeHost } from '../ui/NoticeHost.js';
import { RuntimeContext } from '../ui/runtimeContext.js';
import { Slot } from '../ui/Slot.js';
import { colors } from '../ui/theme.js';
import { ErrorBoundary, FailureScreen } from './ErrorBoundary.js';
import { RootNavigator } from './RootNavigator.js';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  MaterialDesignIcons: iconFont,
};

/** Returns 'starting', 'ready' or 'failed'. */
function useRuntimeStatus(runtime) {
  const [status, setStatus] = useState('starting');
  useEffect(() => {
    runtime.ready.then(
      () => {
        setStatus('ready');
        // Android can start a new activity, with its own link, while the runtime keeps running.
        runtime.openInitialLink().catch(console.error);
      },
      (error) => {
        console.error('runtime.ready rejected', error);
        setStatus('failed');
      },
    );
  }, [runtime]);
  return status;
}

export function App({ runtime }) {
  const { SafeAreaProvider, splashScreen } = runtime.platform;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const status = useRuntimeStatus(runtime);
  const isLoading = status === 'starting' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) splashScreen.hide();
  }, [isLoading, splashScreen]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            {status === 'failed' ? (
              <FailureScreen message="Headland could not read this phone's storage. Close the app and open it again." />
            ) : (
              <ErrorBoundary>
                <PortalProvider>
                  <RootNavigator />
                  <Slot name="appOverlays" />
                </PortalProvider>
                <NoticeHost />
              </ErrorBoundary>
            )}
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
