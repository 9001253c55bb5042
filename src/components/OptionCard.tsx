import {StyleSheet} from 'react-native';
import {useTheme} from '../styles';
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
      style={styles.card}>
      <AmountRow
        {...row}
        leading={isCheckbox && checkbox}
        hasChevron={!isCheckbox}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 12}});
