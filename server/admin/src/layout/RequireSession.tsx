import {Outlet} from 'react-router';
import {useSessionToken} from '../auth/sessionToken.ts';
import {SignInPage} from '../pages/signIn/SignInPage.tsx';

/** Signs in at the requested URL, so that the user continues on that page. */
export function RequireSession() {
  const token = useSessionToken();
  return token ? <Outlet key={token} /> : <SignInPage />;
}
