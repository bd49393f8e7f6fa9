import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  type NavigationState,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {TabRoutes} from '../../navigation/routes';
import {
  useDiscardGuard,
  useDiscardQuestion,
} from '../../navigation/useDiscardGuard';

const shownIn = ({routes, index}: NavigationState) => routes[index]?.name;

/**
 * Also asks about unsaved changes on a switch of tabs, or the owner would think
 * them in force, and before pairing, which ends by closing this screen.
 */
export function useLeaveGuard(unsaved: boolean, discard: () => void): void {
  const mayDiscard = useDiscardQuestion();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const onOtherTab = useNavigationState(shownIn) !== 'Settings';
  const [pairing, setPairing] = useState(false);
  useDiscardGuard(unsaved);

  useEffect(
    () =>
      navigation
        .getParent()
        ?.addListener('state', ({data}) =>
          setPairing(shownIn(data.state) === 'PairUnit'),
        ),
    [navigation],
  );

  const ask = useEffectEvent(async () => {
    if (await mayDiscard()) {
      discard();
    } else {
      navigation.navigate('Settings');
    }
  });
  const leaving = onOtherTab || pairing;
  useEffect(() => {
    if (unsaved && leaving) {
      void ask();
    }
  }, [unsaved, leaving]);
}
