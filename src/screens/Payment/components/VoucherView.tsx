import {useState} from 'react';
import {getErrorMessage} from '../../../api/errorMessages';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {StackHeader} from '../../../components/StackHeader';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {MAX_CODE_LENGTH} from '../../../features/checkout/cartForm';
import {commandIssued} from '../../../features/checkout/paymentSlice';
import type {PaymentState} from '../../../features/checkout/paymentState';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useAppDispatch} from '../../../redux/hooks';
import {AmountDueCard} from './AmountDueCard';
import {OtherMethodButton} from './PaymentButtons';

export function VoucherView({state}: {state: PaymentState}) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string>();
  const voucherCode = text.trim();
  const isApplying = state.command !== null;

  function applyVoucher() {
    setSubmittedCode(voucherCode);
    if (voucherCode && !isOffline) {
      const request = {method: 'voucher', voucherCode} as const;
      dispatch(commandIssued({type: 'start', request}));
    }
  }

  function getFieldError(): string | undefined {
    if (submittedCode === '' && voucherCode === '') {
      return 'Enter the voucher code';
    }
    // `submittedCode` is unset when the refusal arrived after a lost connection.
    const isRefusedCode = (submittedCode ?? '') === voucherCode;
    return state.refusal && isRefusedCode
      ? getErrorMessage(state.refusal)
      : undefined;
  }

  return (
    <Screen
      header={<StackHeader title="Pay by voucher" />}
      footer={
        <ActionBar isTransparent>
          <Button
            label="Apply voucher"
            isLoading={isApplying}
            isDisabled={isOffline}
            onPress={applyVoucher}
          />
          {!isKeyboardVisible && <OtherMethodButton isDisabled={isApplying} />}
        </ActionBar>
      }>
      <ScrollContent>
        <TextField
          label="Voucher code"
          icon="gift-outline"
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          maxLength={MAX_CODE_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={applyVoucher}
          error={getFieldError()}
        />
        <AmountDueCard state={state} />
        <Text variant="caption">
          A voucher pays up to its balance. The rest can go on a card or another
          voucher.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
