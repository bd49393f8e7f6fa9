import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space} from '../../theme';
import {Header, type HeaderProps} from './Header';
import {ScrollPage, type ScrollPageProps} from './ScrollPage';

interface Props extends HeaderProps, ScrollPageProps {
  /** False gives the children a bare box, for a list or a map. */
  scroll?: boolean;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function Screen({
  scroll = true,
  footer,
  onRefresh,
  scrollRef,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = header.tab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so neither system resizes the window.
      behavior="padding"
      // The keyboard covers the home bar, whose room is then not needed.
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.screen, {paddingTop: insets.top}]}>
      <Header {...header} />
      {scroll ? (
        <ScrollPage
          onRefresh={onRefresh}
          scrollRef={scrollRef}
          bottomInset={footer ? 0 : bottom}>
          {children}
        </ScrollPage>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, {paddingBottom: space.md + bottom}]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
