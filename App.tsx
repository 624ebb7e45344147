import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeProvider, StartupScreen, useRuntime } from './src/bootstrap';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/types/services';

const App = ({ services }: { services: AppServices }) => {
  const { state, restartApp } = useRuntime(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {state.status === 'ready' ? (
          <RuntimeProvider runtime={state.runtime}>
            <RootNavigator />
          </RuntimeProvider>
        ) : (
          <StartupScreen
            device={services.device}
            hasFailed={state.status === 'failed'}
            onRetry={restartApp}
          />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
