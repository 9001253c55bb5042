import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {CheckInResultModal} from '../../components/CheckInResultModal';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SkeletonList} from '../../components/Skeleton';
import {TabHeader} from '../../components/TabHeader';
import {
  createFrameFilter,
  findTrailingToken,
} from '../../features/checkIn/frameFilter';
import {selectIsAppActive} from '../../features/connection/selectIsAppActive';
import {useCheckIn} from '../../hooks/useCheckIn';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../redux/hooks';
import {spacing} from '../../styles';
import {CheckInCountCard} from './components/CheckInCountCard';
import {HardwareScannerInput} from './components/HardwareScannerInput';
import {TicketResults} from './components/TicketResults';
import {Viewfinder} from './components/Viewfinder';

const MAX_SEARCH_LENGTH = 254;

export function CheckInScreen() {
  const navigation = useNavigation();
  const {keepAwake} = useServices();
  const isOffline = useIsOffline();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isInFront = useIsFocused() && isAppActive;
  const controller = useCheckIn();
  const [handleFrame] = useState(createFrameFilter);
  const [text, setText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const searchText = useDebouncedValue(text.trim());

  const {scan} = controller;
  const isSearching = text.trim() !== '';
  const isResultShown = Boolean(scan?.result ?? scan?.error);
  const submitCode = (qrToken: string) => controller.checkIn({qrToken});

  useEffect(() => {
    if (isInFront) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [isInFront, keepAwake]);

  /** A code that returns to view behind its own result is still the same scan. */
  function submitCameraCode(code: string): boolean {
    return code === scan?.request.qrToken || submitCode(code);
  }

  /** A hardware scanner types into the search field when that has the focus. */
  function submitSearch(submittedText: string) {
    const token = findTrailingToken(submittedText);
    if (token) {
      setText('');
      submitCode(token);
    }
  }

  function renderContent() {
    if (isSearching) {
      return searchText ? (
        <TicketResults
          searchText={searchText}
          controller={controller}
          onClear={() => setText('')}
        />
      ) : (
        <SkeletonList />
      );
    }
    if (isOffline && !scan) {
      return (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title="Check-in is paused"
          message="Tickets can’t be verified offline. Scanning resumes when the connection is back."
        />
      );
    }
    return (
      <>
        <Viewfinder
          isInFront={isInFront}
          isChecking={scan !== null && !isResultShown}
          onFrame={code => handleFrame(code, submitCameraCode)}
        />
        <CheckInCountCard />
      </>
    );
  }

  return (
    <Screen header={<TabHeader title="Check-in" />}>
      <SearchField
        label="Name, e-mail or order number"
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={setText}
        onFocus={() => setIsSearchFocused(true)}
        onBlur={() => setIsSearchFocused(false)}
        onSubmitEditing={({nativeEvent}) => submitSearch(nativeEvent.text)}
        style={styles.search}
      />
      {renderContent()}
      {isInFront && !isSearchFocused && !isResultShown && (
        <HardwareScannerInput onScan={submitCode} />
      )}
      <CheckInResultModal
        {...controller}
        dismissLabel={scan?.request.qrToken ? 'Scan next' : 'Done'}
        onViewOrder={orderId => navigation.navigate('OrderDetail', {orderId})}>
        <HardwareScannerInput onScan={submitCode} />
      </CheckInResultModal>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.xl, marginBottom: spacing.md},
});
