import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {useAppearance} from '../hooks/useAppearance';
import {FormatContext} from '../hooks/useFormat';
import {useDistanceUnit, useLocale} from '../hooks/useLocale';
import {createFormat} from '../i18n/createFormat';
import {darkTheme, lightTheme, ThemeContext} from '../theme';

/** Provides the theme and the formats that the owner, or else the phone, has chosen. */
export function PreferencesProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const distanceUnit = useDistanceUnit();
  const format = useMemo(
    () => createFormat({t, locale, distanceUnit}),
    [t, locale, distanceUnit],
  );

  const system = useColorScheme();
  const {appearance} = useAppearance();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const theme = dark ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View style={[styles.ground, {backgroundColor: theme.colors.background}]}>
        <FormatContext value={format}>{children}</FormatContext>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ground: {flex: 1}});
