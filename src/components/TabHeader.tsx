import {useNavigation} from '@react-navigation/native';
import {useHasPermission, useWorkspace} from '../hooks/useWorkspace';
import {ApprovalsButton} from './ApprovalsButton';
import {TitleHeader} from './TitleHeader';

export function TabHeader({title}: {title: string}) {
  const navigation = useNavigation();
  const {event, membership} = useWorkspace();
  const canApprove = useHasPermission('approve_refund');
  return (
    <TitleHeader
      title={title}
      label={event.name}
      actions={canApprove && <ApprovalsButton />}
      switcher={{
        accessibilityLabel: 'switch event',
        onPress: () =>
          navigation.navigate('EventPicker', {
            organizationId: membership.organizationId,
          }),
      }}
    />
  );
}
