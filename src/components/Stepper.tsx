import {View} from 'react-native';
import {createStyles, radii, sizes, useTheme} from '../styles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  /** What is counted; part of each button's accessible name. */
  itemName: string;
  value: number;
  maxValue: number;
  onChange(value: number): void;
  variant?: 'accent' | 'neutral';
}

export function Stepper({
  itemName,
  value,
  maxValue,
  onChange,
  variant = 'accent',
}: Props) {
  const styles = useStyles();
  const colorName = variant === 'accent' ? 'onAccentFill' : 'text';
  const color = useTheme().colors[colorName];
  return (
    <View style={[styles.stepper, styles[variant]]}>
      <Touchable
        aria-label={`Remove one ${itemName}`}
        accessibilityValue={{text: `Quantity ${value}`}}
        onPress={() => onChange(value - 1)}
        style={styles.button}>
        <Icon name="minus" color={color} />
      </Touchable>
      <Text
        aria-label={`Quantity ${value}`}
        aria-live="polite"
        variant="rowTitle"
        color={colorName}
        isCentered
        isNumeric
        style={styles.value}>
        {value}
      </Text>
      <Touchable
        aria-label={`Add one ${itemName}`}
        accessibilityValue={{text: `Quantity ${value}`}}
        disabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
        style={styles.button}>
        <Icon name="plus" color={color} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  accent: {backgroundColor: colors.accentFill},
  neutral: {backgroundColor: colors.surfaceRaised},
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: {minWidth: 22, marginHorizontal: -6, pointerEvents: 'none'},
}));
