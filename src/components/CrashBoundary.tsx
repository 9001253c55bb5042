import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useServices} from '../hooks/useServices';
import {createStyles} from '../styles';
import {toError} from '../utils/toError';
import {EmptyState} from './EmptyState';

function CrashFallback({resetErrorBoundary}: FallbackProps) {
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your cart is saved, and so is any payment in progress."
        action={{label: 'Continue', onPress: () => resetErrorBoundary()}}
      />
    </SafeAreaView>
  );
}

/** Reports render errors and remounts its children on request. The store lives above it. */
export function CrashBoundary({children}: {children: ReactNode}) {
  const {crashReporter} = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashReporter.recordError(toError(error))}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
