import {selectConnection} from '../store/connection/selectors';
import {useAppSelector} from './useStore';

export const useConnection = () => useAppSelector(selectConnection);
