import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDiscardGuard, useDiscardQuestion} from '../../hooks/useDiscardGuard';
import type {TabRoutes} from '../../navigation/routes';

/**
 * Asks about unsaved edits on the way to another tab too. They would outlast
 * the visit, but the owner would take a flipped switch for one that is in force.
 */
export function useLeaveGuard(unsaved: boolean, discard: () => void): void {
  const mayDiscard = useDiscardQuestion();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const onOtherTab = useNavigationState(
    ({routes, index}) => routes[index]?.name !== 'Settings',
  );
  useDiscardGuard(unsaved);

  const ask = useEffectEvent(async () => {
    if (await mayDiscard()) {
      discard();
    } else {
      navigation.navigate('Settings');
    }
  });
  useEffect(() => {
    if (unsaved && onOtherTab) {
      void ask();
    }
  }, [unsaved, onOtherTab]);
}
