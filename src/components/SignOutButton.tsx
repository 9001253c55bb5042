import {useState} from 'react';
import {selectTicketCount} from '../features/cart/cartSlice';
import {signOut} from '../features/session/sessionThunks';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {Button} from './Button';
import {ClearCartDialog} from './ClearCartDialog';

export function SignOutButton() {
  const dispatch = useAppDispatch();
  const hasTickets = useAppSelector(selectTicketCount) > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="danger"
        onPress={() =>
          hasTickets ? setIsConfirming(true) : dispatch(signOut())
        }
      />
      {isConfirming && (
        <ClearCartDialog
          title="Sign out?"
          confirmLabel="Clear and sign out"
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
