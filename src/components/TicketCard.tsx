import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {Line} from 'react-native-svg';
import type {Ticket} from '../api/generatedApi';
import {useWorkspace} from '../hooks/useWorkspace';
import {
  createStyles,
  lightColors,
  radii,
  spacing,
  ThemeContext,
  themes,
} from '../styles';
import {Badge} from './Badge';
import {Text} from './Text';

const NOTCH_SIZE = 24;
/** The white card around the code is its quiet zone. */
const QR_CODE_SIZE = 184;

interface Props {
  ticket: Ticket;
  /** Below the code, such as "Ticket 1 of 3". */
  caption?: string;
  width?: number;
  /** The color behind the card, which its notches show. Defaults to the screen's. */
  backgroundColor?: string;
}

/** A ticket with its QR code, black on white in both themes. */
export function TicketCard({ticket, caption, width, backgroundColor}: Props) {
  const styles = useStyles();
  const {event} = useWorkspace();
  const notchStyle = [styles.notch, backgroundColor ? {backgroundColor} : null];
  return (
    <ThemeContext value={themes.light}>
      <View style={[styles.card, {width}]}>
        <View style={styles.details}>
          <Text variant="label" numberOfLines={1}>
            {event.name}
          </Text>
          <Text variant="subheading" numberOfLines={3}>
            {ticket.ticketTypeName}
          </Text>
          <View style={styles.holderRow}>
            <Text numberOfLines={2} style={styles.holder}>
              {ticket.holderName ?? 'Admit one'}
            </Text>
            {ticket.status === 'checked_in' && (
              <Badge label="Checked in" tone="success" icon="check" />
            )}
          </View>
        </View>
        <View aria-hidden style={styles.perforation}>
          <View style={notchStyle} />
          <Svg height={2} style={styles.dashes}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={lightColors.border}
              strokeWidth={2}
              strokeDasharray="5 5"
            />
          </Svg>
          <View style={notchStyle} />
        </View>
        <View style={styles.stub}>
          {ticket.qrToken && (
            <View
              accessible
              role="img"
              aria-label={`QR code for ${ticket.ticketTypeName}`}>
              <QRCode value={ticket.qrToken} size={QR_CODE_SIZE} />
            </View>
          )}
          {caption && <Text variant="caption">{caption}</Text>}
        </View>
      </View>
    </ThemeContext>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    borderRadius: radii.card + 4,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  details: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  holderRow: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  holder: {flexGrow: 1, flexBasis: '50%'},
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -NOTCH_SIZE / 2,
    marginTop: spacing.xs,
  },
  dashes: {flex: 1},
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  stub: {alignItems: 'center', gap: spacing.xl, padding: spacing.lg},
}));
