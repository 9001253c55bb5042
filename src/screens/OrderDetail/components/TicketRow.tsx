import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Order, Ticket} from '../../../api/generatedApi';
import {Badge} from '../../../components/Badge';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {EmailDialog} from '../../../components/EmailDialog';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {ScrollContent} from '../../../components/ScrollContent';
import {Text} from '../../../components/Text';
import {TicketCard} from '../../../components/TicketCard';
import {Touchable} from '../../../components/Touchable';
import {useSendWaiverEmailMutation} from '../../../features/orders/ordersApi';
import {
  formatCheckInTime,
  isActiveTicket,
} from '../../../features/orders/tickets';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useHasPermission} from '../../../hooks/useWorkspace';
import {sizes, spacing, useTheme} from '../../../styles';
import {UndoCheckInDialog} from './UndoCheckInDialog';

const ICON_SIZE = 24;

interface Props {
  ticket: Ticket;
  order: Order;
  /** Names the open refund or exchange that holds the ticket. */
  hold: string | undefined;
  onCheckIn(): void;
}

export function TicketRow({ticket, order, hold, onCheckIn}: Props) {
  const {colors} = useTheme();
  const isOffline = useIsOffline();
  const isActive = isActiveTicket(ticket);
  const canSendWaiver =
    useHasPermission('sell') && ticket.hasWaiver && isActive;
  const canUndo =
    useHasPermission('undo_check_in') && ticket.status === 'checked_in';
  const [sendWaiverEmail] = useSendWaiverEmailMutation();
  const [overlay, setOverlay] = useState<'code' | 'waiver' | 'undo'>();
  const [waiverRecipient, setWaiverRecipient] = useState<string>();
  const closeOverlay = () => setOverlay(undefined);

  const holder = ticket.holderName ?? 'No holder';
  const name = `${ticket.ticketTypeName}, ${holder}`;
  const titles = (
    <View style={styles.titles}>
      <Text
        variant="rowTitle"
        color={isActive ? 'text' : 'textSecondary'}
        numberOfLines={4}>
        {ticket.ticketTypeName}
      </Text>
      <Text variant="caption">{holder}</Text>
      {hold && (
        <Text variant="captionStrong" color="warning">
          {hold}
        </Text>
      )}
    </View>
  );

  function renderStatus() {
    if (!isActive) {
      const label = ticket.status === 'refunded' ? 'Refunded' : 'Exchanged';
      return <Badge label={label} isUppercase />;
    }
    if (ticket.checkedInAt) {
      const label = formatCheckInTime(ticket.checkedInAt);
      return <Badge label={label} tone="success" icon="check" />;
    }
    return (
      <Button
        label="Check in"
        accessibilityLabel={`Check in ${name}`}
        variant="secondary"
        isCompact
        isDisabled={isOffline}
        onPress={onCheckIn}
      />
    );
  }

  function renderLink(label: string, linkOverlay: 'waiver' | 'undo') {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label} for ${name}`}
        variant="link"
        isDisabled={isOffline}
        onPress={() => setOverlay(linkOverlay)}
      />
    );
  }

  return (
    <>
      <View style={styles.wrappingRow}>
        {isActive && ticket.qrToken ? (
          <Touchable
            aria-label={`${name}, ${hold ? `${hold}, ` : ''}show QR code`}
            onPress={() => setOverlay('code')}
            style={styles.main}>
            <Icon name="qrcode" size={ICON_SIZE} color={colors.accent} />
            {titles}
          </Touchable>
        ) : (
          <View style={styles.main}>
            {ticket.qrToken && <Icon name="qrcode-remove" size={ICON_SIZE} />}
            {titles}
          </View>
        )}
        {renderStatus()}
      </View>
      {(canSendWaiver || canUndo) && (
        <View style={styles.links}>
          {canSendWaiver && renderLink('Resend waiver', 'waiver')}
          {canUndo && renderLink('Undo check-in', 'undo')}
        </View>
      )}
      {waiverRecipient && (
        <Notice tone="success" message={`Waiver sent to ${waiverRecipient}`} />
      )}
      {overlay === 'code' && (
        <BottomSheet title="Ticket" onClose={closeOverlay}>
          <ScrollContent>
            <TicketCard
              ticket={ticket}
              caption={`Order ${order.number}`}
              backgroundColor={colors.barBackground}
            />
          </ScrollContent>
        </BottomSheet>
      )}
      {overlay === 'waiver' && (
        <EmailDialog
          title="Resend waiver"
          message={`Sends the link to the waiver for ${ticket.ticketTypeName}.`}
          initialEmail={ticket.holderEmail ?? order.customerEmail}
          sendEmail={email =>
            sendWaiverEmail({ticketId: ticket.id, emailRequest: {email}})
          }
          onSent={setWaiverRecipient}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'undo' && (
        <UndoCheckInDialog ticket={ticket} onClose={closeOverlay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  main: {
    flexGrow: 1,
    flexBasis: '55%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flex: 1, gap: 1},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginLeft: ICON_SIZE + spacing.md,
    marginVertical: -spacing.md,
  },
});
