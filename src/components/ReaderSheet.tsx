import {StyleSheet, View} from 'react-native';
import {BottomSheet} from './BottomSheet';
import {ReaderList} from './ReaderList';

interface Props {
  onSelected?(readerId: string): void;
  onClose(): void;
}

export const READER_SHEET_TITLE = 'Choose a reader';

export function ReaderSheetBody({onSelected, onClose}: Props) {
  return (
    <View style={styles.list}>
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
  // A fixed height keeps the sheet still while the list loads.
  list: {height: 340, flexShrink: 1},
});
