import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useGetCheckInCountsQuery} from '../../../features/checkIn/checkInApi';
import {usePollingOptions} from '../../../hooks/usePollingOptions';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {spacing} from '../../../styles';
import {formatInteger} from '../../../utils/text';

const COUNT_POLLING_INTERVAL_MS = 15_000;

export function CheckInCountCard() {
  const {data: counts} = useGetCheckInCountsQuery(
    {eventId: useWorkspace().event.id},
    usePollingOptions(COUNT_POLLING_INTERVAL_MS),
  );
  const checkedIn = counts ? formatInteger(counts.checkedInCount) : '–';
  const total = counts ? formatInteger(counts.ticketCount) : '–';

  return (
    <Card
      accessible
      aria-label={`${checkedIn} of ${total} checked in`}
      style={styles.card}>
      <View style={styles.row}>
        <Text variant="label">Checked in</Text>
        <Text variant="caption" isNumeric>
          <Text variant="rowTitle">{checkedIn}</Text> of {total}
        </Text>
      </View>
      <ProgressBar
        tone="success"
        fraction={
          counts?.ticketCount ? counts.checkedInCount / counts.ticketCount : 0
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.xl,
    marginVertical: spacing.md,
    paddingVertical: 14,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
