import {FieldButton} from './FieldButton';
import {TextField, type TextFieldProps} from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  return (
    <TextField
      icon="magnify"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        props.value !== '' && (
          <FieldButton
            label="Clear text"
            icon="close-circle"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
