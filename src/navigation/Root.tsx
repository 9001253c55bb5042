import {useEffect} from 'react';
import {selectSessionStatus} from '../features/session/sessionSlice';
import {loadToken} from '../features/session/sessionThunks';
import {useConnectionMonitor} from '../hooks/useConnectionMonitor';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {WorkspaceLoader} from './WorkspaceLoader';

function SessionSwitch() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  useConnectionMonitor();

  useEffect(() => {
    if (status === 'loadingToken') {
      dispatch(loadToken());
    }
  }, [dispatch, status]);

  if (status === 'loadingToken') {
    return null;
  }
  return status === 'signedIn' ? <WorkspaceLoader /> : <SignInScreen />;
}

/** Waits for the saved state, whose restoration would overwrite any earlier action. */
export function Root() {
  const status = useAppSelector(selectSessionStatus);
  return status === 'loadingState' ? null : <SessionSwitch />;
}
