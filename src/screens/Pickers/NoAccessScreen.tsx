import {ActionBar} from '../../components/ActionBar';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SignOutButton} from '../../components/SignOutButton';
import {useGetCurrentUserQuery} from '../../features/session/sessionApi';

interface Props {
  onRefresh(): unknown;
  isRefreshing: boolean;
}

export function NoAccessScreen({onRefresh, isRefreshing}: Props) {
  const {data: user} = useGetCurrentUserQuery();
  return (
    <Screen
      footer={
        <ActionBar isTransparent>
          <SignOutButton />
        </ActionBar>
      }>
      <EmptyState
        icon="account-lock-outline"
        title="No box-office access"
        message={`${user?.email ?? 'This account'} has no role in an active company. Ask your admin to add you.`}
        action={{
          label: 'Check again',
          onPress: onRefresh,
          isLoading: isRefreshing,
        }}
      />
    </Screen>
  );
}
