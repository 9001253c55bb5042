import {View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {createStyles, spacing, useTheme} from '../styles';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** One choice in a picker list. */
export function NavigationCard({icon, title, subtitle, ...cardProps}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {isSelected, isDisabled} = cardProps;
  return (
    <Card
      {...cardProps}
      aria-label={`${title}, ${subtitle}`}
      aria-selected={isSelected}
      style={[styles.card, isDisabled && styles.disabledCard]}>
      {!isLargeText && (
        <IconTile
          icon={icon}
          tone={isDisabled ? 'neutral' : 'accent'}
          size={56}
        />
      )}
      <View style={styles.text}>
        <Text
          variant="button"
          color={isDisabled ? 'textSecondary' : 'text'}
          numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {isSelected && <Icon name="check-circle" color={colors.accent} />}
      {!isSelected && !isDisabled && <Icon name="chevron-right" />}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // Greyed by color instead of opacity, because the subtitle explains why it is disabled.
  disabledCard: {opacity: 1, backgroundColor: colors.background},
  text: {flex: 1, gap: 2},
}));
