import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Session} from '../../../api/generatedApi';
import {ChipRow} from '../../../components/ChipRow';
import {List} from '../../../components/List';
import {
  buildDayOptions,
  buildScheduleRows,
  findCurrentRowIndex,
  isSessionRunning,
  type ScheduleRow,
} from '../../../features/catalog/schedule';
import {useNow} from '../../../hooks/useNow';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {spacing} from '../../../styles';
import {DaySeparator} from './DaySeparator';
import {SessionCard} from './SessionCard';

const CLOCK_INTERVAL_MS = 30_000;

interface Props {
  sessions: Session[];
  onSessionPress(session: Session): void;
  onRefresh(): PromiseLike<unknown>;
}

/** Opens at the current session. The day chips scroll the list and follow it. */
export function ScheduleList({sessions, onSessionPress, onRefresh}: Props) {
  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  const refreshProps = usePullToRefresh(onRefresh);
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const rows = useMemo(() => buildScheduleRows(sessions), [sessions]);
  // FlashList returns to `initialScrollIndex` on every render until 100 ms after
  // its first layout, so a chip pressed in that time must change that index too.
  const [targetIndex, setTargetIndex] = useState(() =>
    findCurrentRowIndex(rows, nowMs),
  );
  const [selectedDate, setSelectedDate] = useState(rows[targetIndex]?.date);
  // A short last day cannot reach the top, so only the user's scrolling moves the chip.
  const isUserScrolling = useRef(false);

  const dayOptions = useMemo(() => buildDayOptions(rows), [rows]);

  const renderRow = useCallback(
    (row: ScheduleRow) =>
      row.type === 'day' ? (
        <DaySeparator date={row.date} />
      ) : (
        <SessionCard
          session={row.session}
          isRunning={isSessionRunning(row.session, nowMs)}
          onPress={onSessionPress}
        />
      ),
    [nowMs, onSessionPress],
  );

  function scrollToDay(date: string | undefined) {
    const index = rows.findIndex(row => row.date === date);
    isUserScrolling.current = false;
    setSelectedDate(date);
    setTargetIndex(index);
    listRef.current?.scrollToIndex({index});
  }

  function updateSelectedDate() {
    if (isUserScrolling.current && listRef.current) {
      setSelectedDate(rows[listRef.current.getFirstVisibleIndex()]?.date);
    }
  }

  return (
    <>
      <View style={styles.days}>
        <ChipRow
          label="Day"
          options={dayOptions}
          value={selectedDate}
          onChange={scrollToDay}
        />
      </View>
      <List
        {...refreshProps}
        ref={listRef}
        data={rows}
        initialScrollIndex={targetIndex}
        keyExtractor={row => (row.type === 'day' ? row.date : row.session.id)}
        getItemType={row => row.type}
        renderItem={renderRow}
        onScrollBeginDrag={() => {
          isUserScrolling.current = true;
        }}
        onScroll={updateSelectedDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  days: {paddingTop: spacing.xs, paddingBottom: spacing.md},
});
