import {createStyles, useTheme} from '../styles';
import {AmountRow} from './AmountRow';
import {Card} from './Card';
import {Icon} from './Icon';

interface Props {
  title: string;
  caption: string;
  amount: string;
  /** Makes the card a check box; without it, the card leads to the next step. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A ticket or ticket type to choose, with its amount. */
export function OptionCard({isChecked, isDisabled, onPress, ...row}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isCheckbox = isChecked !== undefined;
  const checkbox = isChecked ? (
    <Icon name="checkbox-marked" color={colors.accent} />
  ) : (
    <Icon name="checkbox-blank-outline" />
  );
  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={`${row.title}, ${row.amount}, ${row.caption}`}
      aria-checked={isChecked}
      isSelected={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isDisabled && styles.disabledCard]}>
      <AmountRow
        {...row}
        isMuted={isDisabled}
        leading={isCheckbox && checkbox}
        hasChevron={!isCheckbox && !isDisabled}
      />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {paddingVertical: 12},
  // Greyed by color instead of opacity, because the caption explains why it is disabled.
  disabledCard: {opacity: 1, backgroundColor: colors.background},
}));
