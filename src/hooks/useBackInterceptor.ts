import {useNavigation, usePreventRemove} from '@react-navigation/native';

/**
 * While `isEnabled`, the back button, the back gesture and Android Back call
 * `onBack` instead of leaving the screen. Other navigation is not affected.
 */
export function useBackInterceptor(
  isEnabled: boolean,
  onBack: (leaveScreen: () => void) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({data: {action}}) => {
    const leaveScreen = () => navigation.dispatch(action);
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      onBack(leaveScreen);
    } else {
      leaveScreen();
    }
  });
}
