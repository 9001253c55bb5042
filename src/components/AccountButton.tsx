import {useState} from 'react';
import {useGetCurrentUserQuery} from '../features/session/sessionApi';
import {getInitials} from '../utils/text';
import {AccountSheet} from './AccountSheet';
import {IconButton} from './IconButton';
import {Text} from './Text';

export function AccountButton() {
  const {data: user} = useGetCurrentUserQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Account"
        icon={user ? undefined : 'account-outline'}
        onPress={() => setIsSheetOpen(true)}>
        <Text variant="control" color="accent" maxFontSizeMultiplier={1.3}>
          {user && getInitials(user.email)}
        </Text>
      </IconButton>
      {isSheetOpen && (
        <AccountSheet
          email={user?.email}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
