import {Divider, Group, Skeleton, Stack, Text} from '@mantine/core';
import {useDebouncedValue} from '@mantine/hooks';
import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {api, type Schemas} from '../../api/client.ts';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {Money} from '../../components/Money.tsx';
import {MoneyInput} from '../../components/NumericInputs.tsx';
import {Section} from '../../components/Section.tsx';
import {useOrganization} from '../../layout/scope.ts';
import {formatRate} from '../../utils/format.ts';
import {validateAmount} from '../../utils/validators.ts';
import {createEventInput, type EventFormValues} from './eventFormValues.ts';

const DEBOUNCE_MS = 200;

function PriceLine({label, cents}: {label: string; cents: number}) {
  return (
    <Group justify="space-between" fz="sm">
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Money cents={cents} />
    </Group>
  );
}

function Breakdown({quote}: {quote: Schemas['Quote']}) {
  const rate = formatRate(quote.taxRatePpm);
  return (
    <Stack gap="xs">
      <PriceLine label="Ticket" cents={quote.subtotalCents} />
      {quote.serviceFeeCents > 0 && (
        <PriceLine label="Service fee" cents={quote.serviceFeeCents} />
      )}
      {quote.processingFeeCents > 0 && (
        <PriceLine label="Processing fee" cents={quote.processingFeeCents} />
      )}
      {quote.taxMode === 'additive' && (
        <PriceLine label={`Tax (${rate})`} cents={quote.taxCents} />
      )}
      <Divider color="var(--foyer-border)" />
      <Group justify="space-between" align="baseline" role="status">
        <Text fw={700}>Buyer pays</Text>
        <Text fz={28} fw={800} lts="-0.02em">
          <Money cents={quote.totalCents} />
        </Text>
      </Group>
      {quote.taxMode === 'inclusive' && (
        <PriceLine label={`Includes tax (${rate})`} cents={quote.taxCents} />
      )}
    </Stack>
  );
}

/** One ticket under the policy in the form, priced by the server. */
export function ExamplePrice({values}: {values: EventFormValues}) {
  const {organizationId} = useOrganization();
  const [typedCents, setTypedCents] = useState<number | null>(5000);
  const [priceCents] = useDebouncedValue(typedCents, DEBOUNCE_MS);
  const [debouncedValues] = useDebouncedValue(values, DEBOUNCE_MS);
  const policy = createEventInput(debouncedValues);
  const priceError = validateAmount(priceCents);

  const {data: quote, error} = api.useQuery(
    'get',
    '/organizations/{organizationId}/settings/example-price',
    {
      params: {
        path: {organizationId},
        query: {
          priceCents: priceCents ?? 0,
          serviceFeeCents: policy.chargeServiceFee ? policy.serviceFeeCents : 0,
          processingFeePpm: policy.chargeProcessingFee
            ? policy.processingFeePpm
            : 0,
          taxMode: policy.taxMode,
          taxRatePpm: policy.taxRatePpm,
        },
      },
    },
    {enabled: !priceError, placeholderData: keepPreviousData},
  );

  return (
    <Section
      title="Example price"
      description="What one ticket costs at the door.">
      <MoneyInput
        label="Ticket price"
        value={typedCents}
        onChange={setTypedCents}
        // Enter would submit the event's form.
        onKeyDown={event => event.key === 'Enter' && event.preventDefault()}
        error={priceError}
      />
      <ErrorAlert error={error} />
      {!priceError &&
        !error &&
        (quote ? <Breakdown quote={quote} /> : <Skeleton height={86} />)}
    </Section>
  );
}
