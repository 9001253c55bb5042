import {useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {CrashBoundary} from './src/components/CrashBoundary';
import {
  ReduceMotionContext,
  useSystemReduceMotion,
} from './src/hooks/useReduceMotion';
import {ServicesContext} from './src/hooks/useServices';
import {Root} from './src/navigation/Root';
import {createStore} from './src/redux/store';
import type {Services} from './src/services';
import {ThemeContext, themes} from './src/styles';

export default function App({services}: {services: Services}) {
  const [store] = useState(() => createStore(services));
  const isLight = useColorScheme() === 'light';
  const theme = isLight ? themes.light : themes.dark;
  const isMotionReduced = useSystemReduceMotion();

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeContext value={theme}>
          <ReduceMotionContext value={isMotionReduced}>
            <GestureHandlerRootView>
              <SafeAreaProvider
                style={{backgroundColor: theme.colors.background}}>
                <StatusBar
                  barStyle={isLight ? 'dark-content' : 'light-content'}
                />
                <CrashBoundary>
                  <Root />
                </CrashBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ReduceMotionContext>
        </ThemeContext>
      </Provider>
    </ServicesContext>
  );
}
