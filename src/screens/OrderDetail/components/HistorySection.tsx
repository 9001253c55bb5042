import {StyleSheet, View} from 'react-native';
import type {HistoryEntry, Ticket} from '../../../api/generatedApi';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {ShowMore} from '../../../components/ShowMore';
import {Text} from '../../../components/Text';
import {describeHistoryEntry} from '../../../features/orders/history';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {radii, spacing, useTheme} from '../../../styles';
import {formatEventTimestamp} from '../../../utils/eventTime';

const INITIAL_ENTRY_COUNT = 6;

interface Props {
  /** Newest first. */
  entries: HistoryEntry[];
  tickets: Ticket[];
}

export function HistorySection({entries, tickets}: Props) {
  const {tones} = useTheme();
  const formatMoney = useFormatMoney();

  function renderEntry(entry: HistoryEntry) {
    const {title, tone} = describeHistoryEntry(entry, tickets);
    return (
      <View key={entry.id} accessible style={styles.entry}>
        <View style={[styles.dot, {backgroundColor: tones[tone].solid}]} />
        <View style={styles.text}>
          <Text variant="notice">
            {title}
            {entry.amountCents ? ` · ${formatMoney(entry.amountCents)}` : ''}
          </Text>
          {entry.note && (
            <Text variant="caption" color="text">
              {entry.note}
            </Text>
          )}
          <Text variant="caption">
            {formatEventTimestamp(entry.createdAt)} · {entry.operatorEmail}
          </Text>
        </View>
      </View>
    );
  }

  return (
    entries.length > 0 && (
      <Section title="History">
        <ShowMore items={entries} initialCount={INITIAL_ENTRY_COUNT}>
          {shownEntries => (
            <Card style={styles.card}>{shownEntries.map(renderEntry)}</Card>
          )}
        </ShowMore>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  entry: {flexDirection: 'row', gap: spacing.md},
  dot: {width: 8, height: 8, marginTop: 6, borderRadius: radii.pill},
  text: {flex: 1},
});
