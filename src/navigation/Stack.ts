import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import type {StackRoutes} from './routes';

export const Stack = createStackNavigator<StackRoutes>();

export const useStackOptions = (): StackNavigationOptions => ({
  headerShown: false,
  cardStyle: {flex: 1},
  ...(useReducedMotion() && {animation: 'none'}),
});
