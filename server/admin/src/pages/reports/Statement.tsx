import {Text} from '@mantine/core';
import type {Schemas} from '../../api/client.ts';
import {AmountList} from '../../components/AmountList.tsx';
import {Money} from '../../components/Money.tsx';
import {Section} from '../../components/Section.tsx';

export function Statement({totals, breakdown}: Schemas['SalesReport']) {
  const {includedTaxCents, exchangeFeesCents, exchangeTaxCents} = breakdown;
  return (
    <Section title="From prices to net">
      <AmountList
        lines={[
          {label: 'Ticket prices', cents: breakdown.subtotalCents},
          {label: 'Discounts', cents: -breakdown.discountCents},
          {label: 'Service fees', cents: breakdown.serviceFeeCents},
          {label: 'Processing fees', cents: breakdown.processingFeeCents},
          {label: 'Tax added', cents: breakdown.addedTaxCents},
          {label: 'Sales', cents: totals.salesCents, isTotal: true},
          {
            label: 'Exchange collections',
            cents: totals.exchangeCollectionsCents,
          },
          {label: 'Exchange credits', cents: -totals.exchangeCreditsCents},
          {label: 'Refunds', cents: -totals.refundsCents},
          {label: 'Net', cents: totals.netCents, isTotal: true},
        ]}
      />
      <Text size="xs" c="dimmed">
        {includedTaxCents > 0 && (
          <>
            Prices include <Money cents={includedTaxCents} /> of tax.{' '}
          </>
        )}
        {(exchangeFeesCents !== 0 || exchangeTaxCents !== 0) && (
          <>
            Exchanges include <Money cents={exchangeFeesCents} /> of fees and{' '}
            <Money cents={exchangeTaxCents} /> of tax.{' '}
          </>
        )}
        Fees and tax are as charged, before refunds.
      </Text>
    </Section>
  );
}
