import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import type {Ticket} from '../../../api/generatedApi';
import {TicketCard} from '../../../components/TicketCard';
import {sizes, spacing} from '../../../styles';

const MAX_CARD_WIDTH = 288;

/** Runs edge to edge, and shows part of the next ticket as a hint to swipe. */
export function TicketCarousel({tickets}: {tickets: Ticket[]}) {
  const windowWidth = useWindowDimensions().width;
  const fullWidth =
    Math.min(windowWidth, sizes.maxContentWidth) - 2 * spacing.xl;
  const width =
    tickets.length === 1
      ? fullWidth
      : Math.min(fullWidth - spacing.xl, MAX_CARD_WIDTH);

  return (
    <FlatList
      horizontal
      data={tickets}
      initialNumToRender={3}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.md}
      decelerationRate="fast"
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({item: ticket, index}) => (
        <TicketCard
          ticket={ticket}
          caption={`Ticket ${index + 1} of ${tickets.length}`}
          width={width}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, marginHorizontal: -spacing.xl},
  content: {gap: spacing.md, paddingHorizontal: spacing.xl},
});
