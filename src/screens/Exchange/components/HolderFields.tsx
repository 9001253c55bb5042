import {useController, useFormContext} from 'react-hook-form';
import type {TicketType} from '../../../api/generatedApi';
import {Text} from '../../../components/Text';
import {EMAIL_INPUT_PROPS, TextField} from '../../../components/TextField';
import {
  getHolderFields,
  type HolderFormValues,
} from '../../../features/exchanges/holderForm';

function useFieldProps(name: keyof HolderFormValues) {
  const {field, fieldState} = useController<HolderFormValues>({name});
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    error: fieldState.error?.message,
    isInset: true,
  };
}

export function HolderFields({ticketType}: {ticketType: TicketType}) {
  const {setFocus} = useFormContext<HolderFormValues>();
  const nameProps = useFieldProps('name');
  const emailProps = useFieldProps('email');
  const {hasName, hasEmail} = getHolderFields(ticketType);

  return (
    <>
      {hasName && (
        <TextField
          {...nameProps}
          label="Holder name"
          icon="account-outline"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      {hasEmail && (
        <TextField
          {...EMAIL_INPUT_PROPS}
          {...emailProps}
          label="Holder e-mail (optional)"
          shortPlaceholder="Holder e-mail"
          enterKeyHint="done"
        />
      )}
      {ticketType.hasWaiver && (
        <Text variant="caption">
          The waiver link goes to this address, or else to the order’s e-mail.
        </Text>
      )}
    </>
  );
}
