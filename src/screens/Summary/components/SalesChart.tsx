import {View} from 'react-native';
import type {HourlySales} from '../../../api/generatedApi';
import {Text} from '../../../components/Text';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIsWideWindow} from '../../../hooks/useIsWideWindow';
import {createStyles, spacing, withAlpha} from '../../../styles';
import {formatEventTime} from '../../../utils/eventTime';

/** Empty columns follow the first hours of a day, which keeps their bars narrow. */
const MIN_COLUMN_COUNT = 6;
const MAX_LABEL_COUNT = 4;
const LABEL_WIDTH = 56;

function formatHour({startsAt}: HourlySales): string {
  return formatEventTime(startsAt, 'h a');
}

/** One bar per hour; the last one is the current hour. */
export function SalesChart({hours}: {hours: HourlySales[]}) {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const chartHeight = useIsWideWindow() ? 260 : 104;
  const peakHour = hours.reduce((peak, hour) =>
    hour.salesCents > peak.salesCents ? hour : peak,
  );
  const columnCount = Math.max(hours.length, MIN_COLUMN_COUNT);
  const labelInterval = Math.ceil(columnCount / MAX_LABEL_COUNT);
  const description = hours
    .map(hour => `${formatHour(hour)}, ${formatMoney(hour.salesCents)}`)
    .join('; ');

  function renderColumn(_value: unknown, index: number) {
    const hour = hours[index];
    const hoursAgo = hours.length - 1 - index;
    const fraction = (hour?.salesCents ?? 0) / (peakHour.salesCents || 1);
    return (
      <View key={index} style={styles.column}>
        <View style={[styles.barArea, {height: chartHeight}]}>
          <View
            style={[
              styles.bar,
              {height: fraction * chartHeight},
              hoursAgo === 0 && styles.currentBar,
              !hour && styles.futureBar,
            ]}
          />
        </View>
        {hour && hoursAgo % labelInterval === 0 && (
          <Text
            variant="tab"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.label}>
            {hoursAgo === 0 ? 'Now' : formatHour(hour)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <>
      <Text variant="caption">
        Busiest hour {formatHour(peakHour)} · {formatMoney(peakHour.salesCents)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Sales by hour: ${description}`}
        style={styles.chart}>
        {Array.from({length: columnCount}, renderColumn)}
      </View>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  chart: {flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm},
  column: {flex: 1, alignItems: 'center', gap: spacing.sm},
  barArea: {alignSelf: 'stretch', justifyContent: 'flex-end'},
  bar: {
    minHeight: 3,
    borderRadius: 6,
    backgroundColor: withAlpha(colors.accent, 0.42),
  },
  currentBar: {backgroundColor: colors.accent},
  futureBar: {backgroundColor: colors.border},
  label: {width: LABEL_WIDTH, maxWidth: LABEL_WIDTH},
}));
