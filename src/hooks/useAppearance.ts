import {appearanceChosen, type Appearance} from '../store/phone/installSlice';
import {useAppDispatch, useAppSelector} from './useStore';

export function useAppearance() {
  const dispatch = useAppDispatch();
  return {
    appearance: useAppSelector(state => state.install.appearance),
    setAppearance(appearance: Appearance) {
      dispatch(appearanceChosen(appearance));
    },
  };
}
