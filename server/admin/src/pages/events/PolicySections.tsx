import {Input, SegmentedControl} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import {MoneyInput, RateInput} from '../../components/NumericInputs.tsx';
import {Section} from '../../components/Section.tsx';
import {SwitchField} from '../../components/SwitchField.tsx';
import type {EventFormValues} from './eventFormValues.ts';

const NUMBER_FIELD_WIDTH = 240;

const TAX_MODES = {
  none: {label: 'No tax', description: 'No tax is charged or shown.'},
  inclusive: {
    label: 'Included',
    description: 'Ticket prices already contain the tax.',
  },
  additive: {
    label: 'Added',
    description: 'Tax is added to the price and the fees.',
  },
};

export function PolicySections({
  form,
}: {
  form: UseFormReturnType<EventFormValues>;
}) {
  const {chargeServiceFee, chargeProcessingFee, taxMode} = form.values;
  const getSwitchProps = (field: keyof EventFormValues) =>
    form.getInputProps(field, {type: 'checkbox'});

  return (
    <>
      <Section
        title="Fees and tax"
        description="For new box-office sales. Past and imported orders keep their prices.">
        <SwitchField
          label="Service fee"
          description="A fixed amount for each ticket."
          {...getSwitchProps('chargeServiceFee')}
        />
        {chargeServiceFee && (
          <MoneyInput
            label="Fee per ticket"
            maw={NUMBER_FIELD_WIDTH}
            {...form.getInputProps('serviceFeeCents')}
          />
        )}
        <SwitchField
          label="Processing fee"
          description="A share of the subtotal, after any discount."
          {...getSwitchProps('chargeProcessingFee')}
        />
        {chargeProcessingFee && (
          <RateInput
            label="Fee rate"
            maw={NUMBER_FIELD_WIDTH}
            {...form.getInputProps('processingFeePpm')}
          />
        )}
        <Input.Wrapper
          label="Tax"
          labelElement="div"
          description={TAX_MODES[taxMode].description}>
          <SegmentedControl
            aria-label="Tax"
            fullWidth
            mt={8}
            data={Object.entries(TAX_MODES).map(([value, {label}]) => ({
              value,
              label,
            }))}
            {...form.getInputProps('taxMode')}
          />
        </Input.Wrapper>
        {taxMode !== 'none' && (
          <RateInput
            label="Tax rate"
            maw={NUMBER_FIELD_WIDTH}
            {...form.getInputProps('taxRatePpm')}
          />
        )}
      </Section>

      <Section title="At the counter">
        <SwitchField
          label="Accept promo codes"
          description="Checkout shows a field for this event’s codes."
          {...getSwitchProps('acceptPromos')}
        />
        <SwitchField
          label="Refunds need approval"
          description="A refund by Box Office staff waits for a supervisor."
          {...getSwitchProps('refundNeedsApproval')}
        />
        <SwitchField
          label="Check in at sale"
          description="Tickets count as used as soon as they are paid for."
          {...getSwitchProps('autoCheckin')}
        />
      </Section>
    </>
  );
}
