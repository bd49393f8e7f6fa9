import {SignInCodeScreen} from '../screens/signIn/SignInCodeScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {Stack, useStackOptions} from './Stack';
import {withConnectionPill} from './withConnectionPill';

export const signInScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export function AuthStack() {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      layout={withConnectionPill}>
      {signInScreens}
    </Stack.Navigator>
  );
}
