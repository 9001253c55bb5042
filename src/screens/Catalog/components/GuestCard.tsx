import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Guest} from '../../../api/generatedApi';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {spacing} from '../../../styles';
import {formatCount} from '../../../utils/text';
import {GuestPhoto} from './GuestPhoto';

interface Props {
  guest: Guest;
  onPress(guest: Guest): void;
}

export const GuestCard = memo(function GuestCardView({guest, onPress}: Props) {
  const ticketTypes = formatCount(guest.ticketTypeIds.length, 'ticket type');
  const isRow = useIsLargeText();
  return (
    <Card
      aria-label={`${guest.name}, ${ticketTypes}`}
      onPress={() => onPress(guest)}
      style={[styles.card, isRow && styles.row]}>
      <GuestPhoto
        guest={guest}
        initialsVariant={isRow ? 'heading' : 'display'}
        style={isRow ? styles.rowPhoto : styles.photo}
      />
      <View style={styles.details}>
        <Text variant="rowTitle" numberOfLines={2}>
          {guest.name}
        </Text>
        <Text variant="caption">{ticketTypes}</Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 0, overflow: 'hidden'},
  photo: {width: '100%', aspectRatio: 1.12},
  row: {flexDirection: 'row'},
  rowPhoto: {width: 96, minHeight: 96},
  details: {flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: 10},
});
