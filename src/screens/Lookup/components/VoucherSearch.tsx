import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {SearchField} from '../../../components/SearchField';
import {spacing} from '../../../styles';
import {VoucherDetails} from './VoucherDetails';

const CODE_LENGTH = 8;

interface Props {
  text: string;
  onChangeText(text: string): void;
}

/** Requests only complete codes, because the server limits failed lookups. */
export function VoucherSearch({text, onChangeText}: Props) {
  const [submittedText, setSubmittedText] = useState<string>();
  const code = text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
  const hasWrongLength =
    code.length > CODE_LENGTH ||
    (code.length < CODE_LENGTH && submittedText === text);

  return (
    <>
      <SearchField
        label="Voucher code"
        icon="gift-outline"
        autoCapitalize="characters"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => setSubmittedText(text)}
        error={
          hasWrongLength
            ? `A voucher code has ${CODE_LENGTH} characters`
            : undefined
        }
        style={styles.field}
      />
      {code.length === CODE_LENGTH ? (
        <VoucherDetails code={code} onClear={() => onChangeText('')} />
      ) : (
        <EmptyState
          icon="gift-outline"
          title="Look up a voucher"
          message={`Enter its ${CODE_LENGTH}-character code to see the balance and history.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
});
