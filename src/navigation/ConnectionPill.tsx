import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {SlideIn} from '../components/SlideIn';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useAnnounce} from '../components/useAnnounce';
import {makeStyles, radius, space, TARGET, useTheme, type Tone} from '../theme';

export interface Trouble {
  icon: IconName;
  tone: Tone;
  text: string;
  onPress?(): void;
}

/** Shows a lost connection over its children, and widens their safe area so that it covers nothing. */
export function ConnectionPill({
  trouble,
  children,
}: {
  trouble: Trouble | null;
  children: ReactNode;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = insets.top + (trouble ? TARGET - space.xs : 0);
  const widened = useMemo(() => ({...insets, top}), [insets, top]);
  return (
    <>
      <SafeAreaInsetsContext value={widened}>{children}</SafeAreaInsetsContext>
      {trouble && (
        <SlideIn
          role="status"
          from={-top}
          style={[styles.place, {top: insets.top}]}>
          <Pill {...trouble} />
        </SlideIn>
      )}
    </>
  );
}

function Pill({icon, tone, text, onPress}: Trouble) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  useAnnounce(text);
  const pill = (
    <View style={[styles.pill, {backgroundColor: tones[tone].solid}]}>
      <Icon name={icon} size={16} color={colors.onSolid} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.text}>
        {text}
      </Text>
      {onPress && (
        <Icon name="chevron-right" size={16} color={colors.onSolid} />
      )}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{pill}</Touchable> : pill;
}

const useStyles = makeStyles(({colors}) => ({
  place: {position: 'absolute', alignSelf: 'center', maxWidth: '96%'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 32,
    marginTop: 6,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.round,
  },
  text: {flexShrink: 1, color: colors.onSolid},
}));
