import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getMaxFontScale, spacing} from '../styles';
import {AccountButton} from './AccountButton';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  /** The company or event name above the title. */
  label: string;
  /** Makes the label and title one button. */
  switcher?: {accessibilityLabel: string; onPress(): void};
  /** A smaller title, which leaves room for `leading`. */
  isCompact?: boolean;
  leading?: ReactNode;
  /** Buttons before the avatar. */
  actions?: ReactNode;
}

/** The large header of the tabs and pickers. */
export function TitleHeader({
  title,
  label,
  switcher,
  isCompact,
  leading,
  actions,
}: Props) {
  const titles = (
    <>
      <View style={styles.labelRow}>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={getMaxFontScale('title')}
          style={styles.label}>
          {label}
        </Text>
        {switcher && <Icon name="chevron-down" size={15} />}
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {title}
      </Text>
    </>
  );

  return (
    <View style={styles.header}>
      {leading}
      {switcher ? (
        <Touchable
          aria-label={`${title}, ${label}, ${switcher.accessibilityLabel}`}
          onPress={switcher.onPress}
          style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
      <AccountButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: {flex: 1},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  label: {flexShrink: 1},
});
