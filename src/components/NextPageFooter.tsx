import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {spacing, useTheme} from '../styles';
import {Button} from './Button';

/** The result of an RTK Query infinite query hook. */
interface InfiniteQueryResult {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

/** The end of a paged List: a spinner while more follows, or a retry after a failure. */
export function NextPageFooter({query}: {query: InfiniteQueryResult}) {
  const {colors} = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <Button
          label="Load more"
          variant="secondary"
          isCompact
          onPress={() => query.fetchNextPage()}
        />
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({footer: {paddingBottom: spacing.xl}});
