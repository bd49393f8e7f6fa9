import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Text} from '../Text';
import {BackButton} from './BackButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A large title and no back button. */
  tab?: boolean;
  /** Stands in place of the back button. Null leaves none. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** A longer title is set smaller, so that a long nickname keeps to one line. */
const LARGE_UP_TO = 20;

export function Header({
  title,
  subtitle,
  tab,
  leading = tab ? null : <BackButton />,
  actions,
}: HeaderProps) {
  const large = (tab || !leading) && title.length <= LARGE_UP_TO;
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={large ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  titles: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
