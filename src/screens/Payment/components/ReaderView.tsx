import {useState} from 'react';
import {View} from 'react-native';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {ReaderSheet} from '../../../components/ReaderSheet';
import {Screen} from '../../../components/Screen';
import {StatusMessage} from '../../../components/StatusMessage';
import {Text} from '../../../components/Text';
import {startOnReader} from '../../../features/checkout/openPayment';
import type {PaymentState} from '../../../features/checkout/paymentState';
import {useListReadersQuery} from '../../../features/readers/readersApi';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {useAppDispatch} from '../../../redux/hooks';
import {createStyles, radii, sizes, spacing} from '../../../styles';
import {useAmountDue} from '../useAmountDue';
import {CancelPaymentButton} from './PaymentButtons';

interface Props {
  state: PaymentState;
  readerId: string | null;
}

export function ReaderView({state, readerId}: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const amount = useAmountDue(state);
  const eventId = useWorkspace().event.id;
  const readers = useListReadersQuery({eventId}).data?.items ?? [];
  const reader = readers.find(({id}) => id === readerId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeReader(nextReaderId: string) {
    if (nextReaderId !== readerId) {
      dispatch(startOnReader(nextReaderId));
    }
  }

  return (
    <Screen
      footer={
        <ActionBar isTransparent>
          <CancelPaymentButton />
        </ActionBar>
      }>
      <StatusMessage
        icon="contactless-payment"
        tone="accent"
        amount={amount}
        title="Tap, insert or swipe"
        isPulsing>
        <View style={styles.reader}>
          <View style={styles.dot} />
          <Text color="textSecondary" numberOfLines={2} style={styles.label}>
            {reader?.label ?? 'Card reader'}
          </Text>
          {readers.length > 1 && (
            <Button
              label="Change"
              accessibilityLabel="Change reader"
              variant="link"
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </View>
      </StatusMessage>
      {isSheetOpen && (
        <ReaderSheet
          onSelected={changeReader}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  reader: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xl,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  label: {flexShrink: 1},
}));
