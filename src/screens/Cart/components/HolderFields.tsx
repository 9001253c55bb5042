import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldButton} from '../../../components/FieldButton';
import {EMAIL_INPUT_PROPS, TextField} from '../../../components/TextField';
import {holderChanged} from '../../../features/cart/cartSlice';
import type {CartLine, Holder} from '../../../features/cart/cartState';
import {getHolderField} from '../../../features/checkout/cartForm';
import {useAppDispatch} from '../../../redux/hooks';
import {spacing} from '../../../styles';
import type {CartForm} from '../useCartForm';

interface Props extends Pick<CartForm, 'getFieldProps'> {
  line: CartLine;
  holder: Holder;
  index: number;
}

/** The e-mail field is open from the start only where a waiver needs the address. */
export function HolderFields({line, holder, index, getFieldProps}: Props) {
  const dispatch = useAppDispatch();
  const [isEmailAdded, setIsEmailAdded] = useState(false);
  const {ticketTypeId} = line;
  const title = line.quantity > 1 ? `Holder ${index + 1}` : 'Holder';
  const isEmailShown = isEmailAdded || line.hasWaiver || holder.email !== '';

  function changeHolder(changes: Partial<Holder>) {
    dispatch(holderChanged({ticketTypeId, index, changes}));
  }

  return (
    <View style={styles.fields}>
      <TextField
        {...getFieldProps(getHolderField(ticketTypeId, index, 'name'))}
        label={`${line.name}, ${title.toLowerCase()} name`}
        placeholder={`${title} name`}
        shortPlaceholder={title}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        isInset
        value={holder.name}
        onChangeText={name => changeHolder({name})}
        accessory={
          !isEmailShown && (
            <FieldButton
              label={`Add an e-mail for ${title.toLowerCase()} of ${line.name}`}
              icon="email-plus-outline"
              onPress={() => setIsEmailAdded(true)}
            />
          )
        }
      />
      {isEmailShown && (
        <TextField
          {...EMAIL_INPUT_PROPS}
          {...getFieldProps(getHolderField(ticketTypeId, index, 'email'))}
          label={`${line.name}, ${title.toLowerCase()} e-mail (optional)`}
          placeholder={`${title} e-mail (optional)`}
          shortPlaceholder={`${title} e-mail`}
          autoFocus={isEmailAdded}
          isInset
          value={holder.email}
          onChangeText={email => {
            setIsEmailAdded(true);
            changeHolder({email});
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.xs + 2},
});
