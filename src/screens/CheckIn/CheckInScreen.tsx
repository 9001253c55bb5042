import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {CheckInResultModal} from '../../components/CheckInResultModal';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SkeletonList} from '../../components/Skeleton';
import {TabHeader} from '../../components/TabHeader';
import {createFrameFilter} from '../../features/checkIn/frameFilter';
import {selectIsAppActive} from '../../features/connection/selectIsAppActive';
import {useCheckIn} from '../../hooks/useCheckIn';
import {useColumnCount} from '../../hooks/useColumnCount';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsOverlayOpen} from '../../hooks/useOverlays';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../redux/hooks';
import {spacing} from '../../styles';
import {CheckInCountCard} from './components/CheckInCountCard';
import {HardwareScannerInput} from './components/HardwareScannerInput';
import {TicketResults} from './components/TicketResults';
import {Viewfinder} from './components/Viewfinder';
import {useHardwareScanner} from './useHardwareScanner';

const MAX_SEARCH_LENGTH = 254;
const MIN_RESULT_WIDTH = 400;

export function CheckInScreen() {
  const navigation = useNavigation();
  const {keepAwake} = useServices();
  const isOffline = useIsOffline();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isOverlayOpen = useIsOverlayOpen();
  const isInFront = useIsFocused() && isAppActive && !isOverlayOpen;
  const controller = useCheckIn();
  const {submitCode, submitSearchText} = useHardwareScanner(controller);
  const [handleFrame] = useState(createFrameFilter);
  const [text, setText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const searchText = useDebouncedValue(text.trim());
  const columnCount = useColumnCount(MIN_RESULT_WIDTH);

  const {scan} = controller;
  const isSearching = text.trim() !== '';
  const isResultShown = Boolean(scan?.result ?? scan?.error);

  useEffect(() => {
    if (isInFront) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [isInFront, keepAwake]);

  /** A code that returns to view behind its own result is still the same scan. */
  function submitCameraCode(qrToken: string): boolean {
    return qrToken === scan?.request.qrToken || controller.checkIn({qrToken});
  }

  async function submitSearch(submittedText: string) {
    if (await submitSearchText(submittedText)) {
      setText('');
    }
  }

  function renderContent() {
    if (isSearching) {
      return searchText ? (
        <TicketResults
          searchText={searchText}
          columnCount={columnCount}
          controller={controller}
          onClear={() => setText('')}
        />
      ) : (
        <SkeletonList columnCount={columnCount} />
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
          onFrame={code =>
            handleFrame(code, submitCameraCode, controller.getAdmittedCode())
          }
        />
        <CheckInCountCard />
      </>
    );
  }

  return (
    <Screen isFullWidth header={<TabHeader title="Check-in" />}>
      <SearchField
        label="Name, e-mail or order number"
        shortPlaceholder="Name or order"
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
        {/* Closing the modal while a code is being typed would truncate it. */}
        <HardwareScannerInput
          onScan={submitCode}
          onType={controller.postponeDismissal}
        />
      </CheckInResultModal>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.xl, marginBottom: spacing.md},
});
