import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Reloads a query whenever its screen comes to the front. `refetch` must have a stable identity. */
export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
}
