import {StyleSheet, View} from 'react-native';
import {Divider} from '../../../components/Divider';
import {Text} from '../../../components/Text';
import {spacing} from '../../../styles';
import {formatEventDate} from '../../../utils/eventTime';

export function DaySeparator({date}: {date: string}) {
  return (
    <View style={styles.separator}>
      <Divider style={styles.rule} />
      <Text role="heading" variant="label" isCentered style={styles.label}>
        {formatEventDate(date, 'EEEE · MMM d')}
      </Text>
      <Divider style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  rule: {flex: 1},
  label: {flexShrink: 1},
});
