import {useDispatch, useSelector} from 'react-redux';
import type {State} from '../store/slices';
import type {AppDispatch} from '../store/types';

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
