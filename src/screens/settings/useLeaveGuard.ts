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
 * Asks about unsaved edits on the way back, on the way to another tab, where a
 * flipped switch would be taken to be in force, and before pairing, which ends
 * on fresh tabs.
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
