import {Select, SimpleGrid, TextInput} from '@mantine/core';
import {matches, useForm} from '@mantine/form';
import {useRef} from 'react';
import {api, type Schemas} from '../../api/client.ts';
import {FormModal} from '../../components/FormModal.tsx';
import {LocalTimeInput} from '../../components/LocalTimeInput.tsx';
import {
  CountInput,
  MoneyInput,
  WholePercentInput,
} from '../../components/NumericInputs.tsx';
import {useEvent} from '../../layout/scope.ts';
import {formatLocalTime, formatTimezone} from '../../utils/format.ts';
import {getChanges} from '../../utils/getChanges.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {validateAmount, validateOptionalCount} from '../../utils/validators.ts';

interface PromoCodeFormValues {
  code: string;
  kind: Schemas['PromoKind'];
  value: number | null;
  usesLeft: number | null;
  expiresAt: string;
}

function createPromoCodeInput(
  values: PromoCodeFormValues,
): Schemas['PromoCodeInput'] {
  return {
    ...values,
    value: Number(values.value),
    expiresAt: values.expiresAt || null,
  };
}

/** `kind` is the unit of `value`, so a change to either sends both. */
function getPromoCodeChanges(
  original: Schemas['PromoCodeInput'],
  edited: Schemas['PromoCodeInput'],
): Schemas['PromoCodeChanges'] {
  const changes = getChanges(original, edited);
  return 'kind' in changes || 'value' in changes
    ? {...changes, kind: edited.kind, value: edited.value}
    : changes;
}

function validateDiscount(value: number | null, kind: Schemas['PromoKind']) {
  if (kind === 'percent') {
    return value && value <= 100 ? null : 'Enter a whole number from 1 to 100.';
  }
  return value === 0 ? 'Enter an amount above zero.' : validateAmount(value);
}

/** The browser reports a date without a time as an empty value. */
function isPartlyFilled(input: HTMLInputElement | null) {
  return input?.validity.badInput;
}

export function PromoCodeDialog({
  promoCode,
  onClose,
}: {
  promoCode?: Schemas['PromoCodeSettings'];
  onClose: () => void;
}) {
  const {id: eventId, timezone} = useEvent();
  const create = api.useMutation(
    'post',
    '/events/{eventId}/settings/promo-codes',
  );
  const update = api.useMutation(
    'patch',
    '/events/{eventId}/settings/promo-codes/{promoCodeId}',
  );

  const expiryInput = useRef<HTMLInputElement>(null);

  const form = useForm<PromoCodeFormValues>({
    initialValues: {
      code: promoCode?.code ?? '',
      kind: promoCode?.kind ?? 'percent',
      value: promoCode?.value ?? null,
      usesLeft: promoCode?.usesLeft ?? null,
      expiresAt: formatLocalTime(promoCode?.expiresAt ?? ''),
    },
    validate: {
      code: matches(
        /^ *[a-z\d][a-z\d -]*$/i,
        'Use letters A to Z, digits, spaces or hyphens.',
      ),
      value: (value, {kind}) => validateDiscount(value, kind),
      usesLeft: validateOptionalCount,
      expiresAt: () =>
        isPartlyFilled(expiryInput.current)
          ? 'Enter both a date and a time.'
          : null,
    },
  });
  // 10 would otherwise turn from 10% into 0.10.
  form.watch('kind', () => form.setFieldValue('value', null));

  async function savePromoCode(values: PromoCodeFormValues) {
    const body = createPromoCodeInput(values);
    await (promoCode
      ? update.mutateAsync({
          params: {path: {eventId, promoCodeId: promoCode.id}},
          body: getPromoCodeChanges(
            createPromoCodeInput(form.getInitialValues()),
            body,
          ),
        })
      : create.mutateAsync({params: {path: {eventId}}, body}));
    notifySuccess('Promo code saved');
  }

  return (
    <FormModal
      title={promoCode ? 'Edit promo code' : 'New promo code'}
      submitLabel="Save"
      form={form}
      onSave={savePromoCode}
      onClose={onClose}>
      <TextInput
        label="Code"
        description="At checkout, case, spaces and hyphens don’t matter."
        maxLength={40}
        autoComplete="off"
        data-autofocus
        styles={{input: {textTransform: 'uppercase'}}}
        {...form.getInputProps('code')}
      />
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <Select
          label="Discount"
          data={[
            {value: 'percent', label: 'Percentage'},
            {value: 'fixed', label: 'Fixed amount'},
          ]}
          {...form.getInputProps('kind')}
        />
        {form.values.kind === 'percent' ? (
          <WholePercentInput
            label="Percent off"
            {...form.getInputProps('value')}
          />
        ) : (
          <MoneyInput
            label="Amount off the order"
            {...form.getInputProps('value')}
          />
        )}
        <CountInput
          label="Uses left"
          description="One order is one use."
          placeholder="Unlimited"
          {...form.getInputProps('usesLeft')}
        />
        <LocalTimeInput
          ref={expiryInput}
          label="Expires (optional)"
          description={formatTimezone(timezone)}
          {...form.getInputProps('expiresAt')}
        />
      </SimpleGrid>
    </FormModal>
  );
}
