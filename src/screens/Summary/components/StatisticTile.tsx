import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

interface Props {
  label: string;
  value: string;
  caption: string;
}

/** Takes half a row, and the whole row when its value needs it. */
export function StatisticTile({label, value, caption}: Props) {
  return (
    <Card
      accessible
      aria-label={`${label}, ${value}, ${caption}`}
      style={styles.tile}>
      <Text variant="label">{label}</Text>
      <Text variant="heading" isNumeric>
        {value}
      </Text>
      <Text variant="caption">{caption}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, minWidth: '47%', gap: 2, paddingVertical: 14},
});
