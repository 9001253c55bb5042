import {useState} from 'react';
import {selectTicketCount} from '../features/cart/cartSlice';
import {signOut} from '../features/session/sessionThunks';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {formatCount} from '../utils/text';
import {Button} from './Button';
import {Notice} from './Notice';

/** Confirms in place: it is used in a sheet, and iOS cannot reliably dismiss two modals at once. */
export function SignOutButton() {
  const dispatch = useAppDispatch();
  const ticketCount = useAppSelector(selectTicketCount);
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
      <Notice
        tone="warning"
        message={`Signing out clears the cart (${formatCount(ticketCount, 'ticket')}).`}
      />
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
