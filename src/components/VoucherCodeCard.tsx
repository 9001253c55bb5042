import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Refund} from '../api/generatedApi';
import {useSendVoucherEmailMutation} from '../features/refunds/refundsApi';
import {useIsOffline} from '../hooks/useIsOffline';
import {spacing} from '../styles';
import {Button} from './Button';
import {Card} from './Card';
import {EmailDialog} from './EmailDialog';
import {Text} from './Text';

/** The code of the voucher that `refund` issued, and nothing without one. */
export function VoucherCodeCard({refund}: {refund: Refund}) {
  const isOffline = useIsOffline();
  const [sendVoucherEmail] = useSendVoucherEmailMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [recipient, setRecipient] = useState(refund.customerEmail);

  if (!refund.voucherCode) {
    return null;
  }
  return (
    <Card isSelected style={styles.card}>
      <Text aria-hidden variant="label">
        Voucher code
      </Text>
      <Text
        aria-label={`Voucher code ${[...refund.voucherCode].join(' ')}`}
        variant="title"
        color="accent"
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}>
        {refund.voucherCode}
      </Text>
      <Text variant="caption" isCentered>
        {recipient
          ? `Sent to ${recipient}`
          : 'This order has no e-mail. Give the customer the code, or send it.'}
      </Text>
      <Button
        label={recipient ? 'Send again' : 'E-mail the code'}
        variant="link"
        icon="email-outline"
        isDisabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <EmailDialog
          title="E-mail voucher"
          message="Anyone who has the code can spend the voucher."
          initialEmail={recipient}
          sendEmail={email =>
            sendVoucherEmail({refundId: refund.id, emailRequest: {email}})
          }
          onSent={setRecipient}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs},
  code: {letterSpacing: 4},
});
