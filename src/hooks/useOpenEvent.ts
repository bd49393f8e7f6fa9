import type {VehicleEvent} from '@fobless/protocol';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {markRead} from '../store/api/eventApi';
import {useAppDispatch} from './useStore';

/** Opens the map where an event happened. Offline it opens all the same, and stays unread. */
export function useOpenEvent(): (event: VehicleEvent) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    event => {
      if (!event.read) {
        void dispatch(markRead(event));
      }
      navigation.navigate('EventMap', {event});
    },
    [dispatch, navigation],
  );
}
