import {useWindowDimensions} from 'react-native';

const SHORT_BELOW = 740;

/** Whether pictures have to give way, so that the words and their button stay in view. */
export function useShortScreen(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}
