import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from './useStore';

/** Whether the owner can see the calling screen. Tabs stay mounted, and the key keeps the app running. */
export function useInView(): boolean {
  const foreground = useAppSelector(state => state.phone.foreground);
  return useIsFocused() && foreground;
}
