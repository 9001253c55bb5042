import {modals} from '@mantine/modals';
import {notifications} from '@mantine/notifications';
import {Activity, useEffect} from 'react';
import {Outlet} from 'react-router';
import {subscribeToAuthSession, useAuthSession} from '../auth/authSession.ts';
import {SignInPage} from '../pages/signIn/SignInPage.tsx';

/** Confirmations and notifications render outside the page, and can name its data. */
function closeOverlays(): void {
  modals.closeAll();
  notifications.clean();
}

/**
 * Signs in at the requested URL, so that the user continues on that page.
 * When the token expires, the page is hidden and keeps its state for the same
 * user. Another user gets a new page.
 */
export function RequireSession() {
  const session = useAuthSession();
  useEffect(() => subscribeToAuthSession(closeOverlays), []);

  if (!session) {
    return <SignInPage />;
  }
  const isExpired = session.token === null;
  return (
    <>
      <Activity key={session.email} mode={isExpired ? 'hidden' : 'visible'}>
        <Outlet />
      </Activity>
      {isExpired && <SignInPage isSessionExpired />}
    </>
  );
}
