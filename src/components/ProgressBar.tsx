import {View} from 'react-native';
import {createStyles, radii, useTheme, type Tone} from '../styles';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** Decorative: the figures that it illustrates are shown as text beside it. */
export function ProgressBar({fraction, tone = 'accent'}: Props) {
  const styles = useStyles();
  const {solid} = useTheme().tones[tone];
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.bar, {width: `${percent}%`, backgroundColor: solid}]}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {height: 6, borderRadius: radii.pill, backgroundColor: colors.border},
  bar: {height: '100%', borderRadius: radii.pill},
}));
