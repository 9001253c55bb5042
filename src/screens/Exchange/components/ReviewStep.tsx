import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import type {
  CreateExchangeApiArg,
  ExchangeQuote,
  Holder,
  RefundDestination,
  RefundShare,
  Ticket,
  TicketType,
} from '../../../api/generatedApi';
import {ActionBar} from '../../../components/ActionBar';
import {AmountRow} from '../../../components/AmountRow';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DestinationPicker} from '../../../components/DestinationPicker';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {QueryState} from '../../../components/QueryState';
import {QuoteErrorNotice} from '../../../components/QuoteErrorNotice';
import {ScrollContent} from '../../../components/ScrollContent';
import {useGetExchangeQuoteQuery} from '../../../features/exchanges/exchangesApi';
import type {HolderFormValues} from '../../../features/exchanges/holderForm';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {spacing, useTheme} from '../../../styles';
import {DifferenceBreakdown} from './DifferenceBreakdown';
import {HolderFields} from './HolderFields';
import {StepScreen} from './StepScreen';

interface Props {
  ticket: Ticket;
  ticketType: TicketType;
  /** The card payments that can take a credit. */
  cards: RefundShare[];
  creation: {isLoading: boolean; error?: unknown};
  onConfirm(exchangeArguments: CreateExchangeApiArg): Promise<void>;
}

export function ReviewStep({
  ticket,
  ticketType,
  cards,
  creation,
  onConfirm,
}: Props) {
  const {colors} = useTheme();
  const formatMoney = useFormatMoney();
  const isOffline = useIsOffline();
  const {handleSubmit} = useFormContext<HolderFormValues, unknown, Holder>();
  const [destination, setDestination] = useState<RefundDestination>(
    cards.length > 0 ? 'card' : 'voucher',
  );
  const exchangeQuoteRequest = {ticketTypeId: ticketType.id, destination};
  const query = useGetExchangeQuoteQuery({
    ticketId: ticket.id,
    exchangeQuoteRequest,
  });

  // The delay keeps a double tap on the ticket type from also confirming the exchange.
  const hasConfirmDelayElapsed = useDebouncedValue(query.data !== undefined);
  const canConfirm =
    hasConfirmDelayElapsed && query.currentData && !query.isError;

  function confirmExchange({differenceCents}: ExchangeQuote) {
    return handleSubmit(holder =>
      onConfirm({
        ticketId: ticket.id,
        'idempotency-key': createUuid(),
        exchangeRequest: {
          ...exchangeQuoteRequest,
          holder,
          expectedDifferenceCents: differenceCents,
        },
      }),
    )();
  }

  function getButtonLabel({differenceCents}: ExchangeQuote): string {
    if (differenceCents === 0) {
      return 'Exchange ticket';
    }
    const verb = differenceCents > 0 ? 'Collect' : 'Exchange and credit';
    return `${verb} ${formatMoney(Math.abs(differenceCents))}`;
  }

  function renderFooter(quote: ExchangeQuote) {
    return (
      <ActionBar>
        <ErrorNotice error={!query.error && creation.error} />
        <QuoteErrorNotice query={query} />
        <Button
          label={getButtonLabel(quote)}
          isLoading={creation.isLoading}
          isDisabled={isOffline || !canConfirm}
          onPress={() => confirmExchange(quote)}
        />
      </ActionBar>
    );
  }

  function renderQuote(quote: ExchangeQuote) {
    return (
      <ScrollContent>
        <Card style={styles.ticket}>
          <AmountRow
            title={ticket.ticketTypeName}
            caption={[ticket.holderName, 'Current ticket']
              .filter(Boolean)
              .join(' · ')}
            amount={formatMoney(quote.oldPriceCents)}
          />
        </Card>
        <View style={styles.arrow}>
          <Icon name="arrow-down" size={24} color={colors.accent} />
        </View>
        <Card isSelected style={styles.ticket}>
          <AmountRow
            title={ticketType.name}
            caption={`New ticket${ticket.checkedInAt ? ' · Stays checked in' : ''}`}
            amount={formatMoney(quote.newPriceCents)}
          />
          <HolderFields ticketType={ticketType} />
        </Card>
        <DifferenceBreakdown quote={quote} />
        {quote.differenceCents < 0 && (
          <DestinationPicker
            title="Credit to"
            cards={cards}
            shares={query.currentData?.creditShares}
            value={destination}
            onChange={setDestination}
          />
        )}
        <Notice
          message={`The old QR code stops working once ${quote.differenceCents > 0 ? 'this is paid' : 'you confirm'}.`}
        />
      </ScrollContent>
    );
  }

  // `data` keeps the previous quote on screen while another destination is quoted.
  return (
    <StepScreen stepIndex={2} footer={query.data && renderFooter(query.data)}>
      <QueryState query={{...query, currentData: query.data}}>
        {renderQuote}
      </QueryState>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  ticket: {gap: spacing.md, paddingVertical: 14},
  arrow: {alignItems: 'center', marginVertical: -spacing.xs},
});
