import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** What the back button, the back swipe and Android's back key dispatch. */
const GOING_BACK = ['GO_BACK', 'POP'];

/** While active, the owner's "back" leaves the screen only if `mayLeave` agrees. */
export function useBackGuard(
  active: boolean,
  mayLeave: () => boolean | Promise<boolean>,
): void {
  const navigation = useNavigation();
  usePreventRemove(active, async ({data: {action}}) => {
    if (!GOING_BACK.includes(action.type) || (await mayLeave())) {
      navigation.dispatch(action);
    }
  });
}
