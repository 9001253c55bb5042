import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Session} from '../../../api/generatedApi';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {spacing} from '../../../styles';
import {formatEventTime} from '../../../utils/eventTime';
import {formatCount} from '../../../utils/text';

const TIME_COLUMN_WIDTH = 72;

interface Props {
  session: Session;
  isRunning: boolean;
  onPress(session: Session): void;
}

export const SessionCard = memo(function SessionCardView({
  session,
  isRunning,
  onPress,
}: Props) {
  const {fontScale} = useWindowDimensions();
  const isStacked = useIsLargeText();
  const startTime = formatEventTime(session.startsAt);
  const endTime = formatEventTime(session.endsAt);
  const ticketTypes = formatCount(session.ticketTypeIds.length, 'ticket type');

  return (
    <Card
      aria-label={`${session.title}, ${startTime} to ${endTime}${isRunning ? ', on now' : ''}, ${ticketTypes}`}
      isSelected={isRunning}
      onPress={() => onPress(session)}
      style={styles.card}>
      {!isStacked && (
        <View style={{width: TIME_COLUMN_WIDTH * fontScale}}>
          <Text variant="control">{startTime}</Text>
          <Text variant="caption">{endTime}</Text>
        </View>
      )}
      <View style={styles.details}>
        {isStacked && (
          <Text variant="control">
            {startTime} – {endTime}
          </Text>
        )}
        <Text variant="rowTitle" numberOfLines={3}>
          {session.title}
        </Text>
        <View style={styles.status}>
          {isRunning && <Badge label="On now" tone="success" isUppercase />}
          <Text variant="caption">{ticketTypes}</Text>
        </View>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
  },
  details: {flex: 1, gap: spacing.xs},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
