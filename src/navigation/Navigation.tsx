import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../components/Logo';
import {useSession} from '../hooks/useSession';
import {useSelectedVehicle, useVehicles} from '../hooks/useVehicles';
import {Notices} from '../screens/alerts/Notices';
import {useTheme} from '../theme';
import {AuthStack} from './AuthStack';
import {firstStack} from './entrances';
import {SignedInStack} from './SignedInStack';
import {UnsavedFormsContext} from './unsavedForms';
import {useSignInLink} from './useSignInLink';

export function Navigation() {
  return useSession().status === 'starting' ? (
    // The same picture as the system's launch screen.
    <View style={styles.splash}>
      <Logo size={96} />
    </View>
  ) : (
    <Stacks />
  );
}

function Stacks() {
  useSignInLink();
  const [unsavedForms] = useState(() => new Set<string>());
  const {user, fresh} = useSession();
  const {vehicles, loaded} = useVehicles();
  const first = firstStack({
    selected: useSelectedVehicle(),
    justSignedIn: fresh,
    hasNoVehicles: loaded && vehicles.length === 0,
  });

  const {dark, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, ...colors},
    }),
    [dark, colors],
  );

  return (
    // The key starts each account on a stack of its own.
    <NavigationContainer
      key={user?.id}
      theme={theme}
      initialState={user ? first : undefined}>
      <UnsavedFormsContext value={unsavedForms}>
        {user ? <SignedInStack /> : <AuthStack />}
        {user && <Notices />}
      </UnsavedFormsContext>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
