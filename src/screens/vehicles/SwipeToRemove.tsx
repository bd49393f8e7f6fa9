import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {makeStyles, radius, space, useTheme} from '../../theme';

interface Props {
  /** What a screen reader calls the action, which it offers without a swipe. */
  actionLabel: string;
  onPress(): void;
  onRemove(): void;
  children: ReactNode;
}

/** A card that slides left off a Remove button. */
export function SwipeToRemove({
  actionLabel,
  onPress,
  onRemove,
  children,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);

  const remove = () => {
    swipeable.current?.close();
    onRemove();
  };

  const button = () => (
    <Touchable
      aria-label={actionLabel}
      aria-hidden={!open}
      tabIndex={open ? 0 : -1}
      onPress={remove}
      style={styles.button}>
      <Icon name="trash-can-outline" color={colors.onSolid} />
      <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.label}>
        {t('common.remove')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={button}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableWillClose={() => setOpen(false)}
      containerStyle={styles.container}>
      <Card
        accessibilityActions={[{name: 'remove', label: actionLabel}]}
        onAccessibilityAction={remove}
        // A swipe that ends on the card is not a tap on it.
        onPress={() => !open && onPress()}>
        {children}
      </Card>
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  container: {overflow: 'visible'},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    width: 92,
    margin: 1,
    marginLeft: space.sm,
    borderRadius: radius.card,
    backgroundColor: tones.danger.solid,
  },
  label: {color: colors.onSolid},
}));
