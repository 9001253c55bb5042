import {useNavigation} from '@react-navigation/native';
import type {OrderRefunds, Refund} from '../../../api/generatedApi';
import {RefundRow} from '../../../components/RefundRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatMoney} from '../../../hooks/useFormatMoney';

export function RefundsSection({refunds, refundableCents}: OrderRefunds) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();

  function renderRefund(refund: Refund) {
    return (
      <Touchable
        accessibilityHint="Opens the refund"
        onPress={() =>
          navigation.navigate('RefundStatus', {refundId: refund.id})
        }>
        <RefundRow refund={refund} hasChevron />
      </Touchable>
    );
  }

  return (
    refunds.length > 0 && (
      <Section title="Refunds">
        <RowGroup items={refunds} renderItem={renderRefund} />
        {refundableCents > 0 && (
          <Text variant="caption">
            {formatMoney(refundableCents)} can still be refunded.
          </Text>
        )}
      </Section>
    )
  );
}
