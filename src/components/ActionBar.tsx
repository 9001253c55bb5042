import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, sizes, spacing} from '../styles';

interface Props {
  children: ReactNode;
  /** Lays the children out side by side; give each `flex: 1` to share the width. */
  isRow?: boolean;
  /** Omits the bar's background and top border. */
  isTransparent?: boolean;
}

/** The primary actions, passed as a Screen's `footer`. */
export function ActionBar({children, isRow, isTransparent}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[!isTransparent && styles.bar, {paddingBottom: insets.bottom}]}>
      <View style={[styles.content, isRow && styles.row]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  row: {flexDirection: 'row'},
}));
