import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {AppState, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  ServicesContext,
  StoreContext,
  useStore,
} from '../components/app_context';
import NoticeLifetime from '../components/common/notice_lifetime';
import {getRootStore} from '../stores/RootStore';
import {createStylesHook, ThemeProvider, useTheme} from '../theme/use_theme';
import RootStack from './stacks/RootStack';
import FatalErrorScreen from './startup/FatalError';
import LaunchScreen from './startup/Launch';

function useAppLifecycle(store) {
  useEffect(() => {
    if (!store.isReady) {
      store.startApp();
    }
    const subscription = AppState.addEventListener(
      'change',
      store.handleAppStateChange,
    );
    return () => subscription.remove();
  }, [store]);
}

function renderFatalError({error, resetErrorBoundary}) {
  return <FatalErrorScreen error={error} onRetry={resetErrorBoundary} />;
}

const AppContent = observer(function AppContent() {
  const store = useStore();
  useAppLifecycle(store);

  if (store.startupError) {
    return (
      <FatalErrorScreen error={store.startupError} onRetry={store.startApp} />
    );
  }
  return (
    <ErrorBoundary fallbackRender={renderFatalError}>
      {store.isReady ? <RootStack /> : <LaunchScreen />}
    </ErrorBoundary>
  );
});

/** Opaque, because the native launch image stays behind the root view. */
function ThemedRoot({children}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <View style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

/** The entry point supplies `services` and the safe-area context. */
export default function App({services}) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ServicesContext value={services}>
            <StoreContext value={getRootStore(services)}>
              <ThemedRoot>
                <AppContent />
                <NoticeLifetime />
              </ThemedRoot>
            </StoreContext>
          </ServicesContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
