import { type ReactElement, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { colors } from '../../config/theme';
import { ServicesContext } from '../../hooks/useServices';
import type { Services } from '../../services/types';
import { createStore } from '../../store/store';
import { Launcher } from './Launcher';

interface RootProps {
  services: Services;
}

export function Root({ services }: RootProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <Launcher />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.night },
});
