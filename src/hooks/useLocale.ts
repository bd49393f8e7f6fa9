import {selectDistanceUnit} from '../store/session/selectors';
import {useAppSelector} from './useStore';

export const useLocale = () => useAppSelector(state => state.phone.locale);

export const useDistanceUnit = () => useAppSelector(selectDistanceUnit);
