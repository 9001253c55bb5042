import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BottomSheet} from './BottomSheet';
import {ReaderList} from './ReaderList';

/** A fixed height keeps the sheet still while the list loads. */
const LIST_HEIGHT = 340;

interface Props {
  onSelected?(readerId: string): void;
  onClose(): void;
}

export const READER_SHEET_TITLE = 'Choose a reader';

export function ReaderSheetBody({onSelected, onClose}: Props) {
  const height = LIST_HEIGHT * useWindowDimensions().fontScale;
  return (
    <View style={[styles.list, {height}]}>
      <ReaderList
        onSelected={readerId => {
          onSelected?.(readerId);
          onClose();
        }}
      />
    </View>
  );
}

export function ReaderSheet(props: Props) {
  return (
    <BottomSheet title={READER_SHEET_TITLE} onClose={props.onClose}>
      <ReaderSheetBody {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: {flexShrink: 1},
});
