import {useState} from 'react';
import {selectTicketCount} from '../features/cart/cartSlice';
import {selectClearCartWarning} from '../features/cart/cartWarning';
import {signOut} from '../features/session/sessionThunks';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {Button} from './Button';
import {Notice} from './Notice';

/** Confirms in place: it is used in a sheet, and iOS cannot reliably dismiss two modals at once. */
export function SignOutButton() {
  const dispatch = useAppDispatch();
  const ticketCount = useAppSelector(selectTicketCount);
  const warning = useAppSelector(selectClearCartWarning);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isConfirming) {
    return (
      <Button
        label="Sign out"
        icon="logout"
        variant="danger"
        onPress={() =>
          ticketCount > 0 ? setIsConfirming(true) : dispatch(signOut())
        }
      />
    );
  }
  // "Keep cart" takes the first button's position, so a double tap loses nothing.
  return (
    <>
      <Notice tone="warning" message={warning} />
      <Button
        label="Clear and sign out"
        variant="danger"
        onPress={() => dispatch(signOut())}
      />
      <Button
        label="Keep cart"
        variant="secondary"
        onPress={() => setIsConfirming(false)}
      />
    </>
  );
}
