import {useState} from 'react';
import {FieldButton} from '../../../components/FieldButton';
import {TextField, type TextFieldProps} from '../../../components/TextField';

export function PasswordField(props: Omit<TextFieldProps, 'label'>) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      isLabelVisible
      icon="lock-outline"
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <FieldButton
          label={isRevealed ? 'Hide password' : 'Show password'}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
