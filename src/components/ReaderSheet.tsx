import {StyleSheet, View} from 'react-native';
import {BottomSheet} from './BottomSheet';
import {ReaderList} from './ReaderList';

interface Props {
  onSelected?(readerId: string): void;
  onClose(): void;
}

export function ReaderSheet({onSelected, onClose}: Props) {
  return (
    <BottomSheet title="Choose a reader" onClose={onClose}>
      <View style={styles.list}>
        <ReaderList
          onSelected={readerId => {
            onSelected?.(readerId);
            onClose();
          }}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the sheet still while the list loads.
  list: {height: 340, flexShrink: 1},
});
