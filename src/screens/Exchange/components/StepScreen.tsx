import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Screen} from '../../../components/Screen';
import {StackHeader} from '../../../components/StackHeader';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {createStyles, radii, spacing} from '../../../styles';

const STEP_TITLES = ['Choose the ticket', 'Choose the new type', 'Review'];

interface Props {
  stepIndex: 0 | 1 | 2;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepScreen({stepIndex, footer, children}: Props) {
  const styles = useStyles();
  const title = `Step ${stepIndex + 1} of ${STEP_TITLES.length} · ${STEP_TITLES[stepIndex]}`;
  useAnnouncement(title);

  return (
    <Screen header={<StackHeader title="Exchange" />} footer={footer}>
      <View style={styles.indicator}>
        <View aria-hidden style={styles.bars}>
          {STEP_TITLES.map((stepTitle, index) => (
            <View
              key={stepTitle}
              style={[styles.bar, index <= stepIndex && styles.reachedBar]}
            />
          ))}
        </View>
        <Text role="heading" variant="label">
          {title}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  indicator: {gap: 10, paddingHorizontal: spacing.xl, paddingBottom: 10},
  bars: {flexDirection: 'row', gap: 6},
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reachedBar: {backgroundColor: colors.accent},
}));
