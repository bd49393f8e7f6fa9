import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';

/** Holds skeletons, which a screen reader then hears as one word. */
export function Loading({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.column}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({column: {flexGrow: 1, gap: space.md}});
