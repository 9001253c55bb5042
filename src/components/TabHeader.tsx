import {useNavigation} from '@react-navigation/native';
import {useWorkspace} from '../hooks/useWorkspace';
import {TitleHeader} from './TitleHeader';

export function TabHeader({title}: {title: string}) {
  const navigation = useNavigation();
  const {event, membership} = useWorkspace();
  return (
    <TitleHeader
      title={title}
      label={event.name}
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
