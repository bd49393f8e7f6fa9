import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, space} from '../../theme';
import {Button} from '../Button';
import {IconDisc} from '../IconDisc';
import {Notice} from '../Notice';
import {Lead} from '../page/Lead';
import {SlideIn} from '../SlideIn';
import {useShortScreen} from '../useShortScreen';
import type {Question} from './useConfirm';

export function ConfirmCard({
  icon,
  title,
  body,
  warning,
  confirmLabel,
  cancelLabel,
  tone = 'primary',
  onAnswer,
}: Question & {onAnswer(confirmed: boolean): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const crowded = useShortScreen() && !!warning;
  const cancel = () => onAnswer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}>
      <ScrollView
        bounces={false}
        style={styles.scrim}
        contentContainerStyle={[
          styles.centre,
          {paddingVertical: space.lg + Math.max(top, bottom)},
        ]}>
        <SlideIn from={24} style={styles.card}>
          <Lead title={title} body={body}>
            {!crowded && <IconDisc icon={icon} tone={tone} size={60} />}
          </Lead>
          {warning ? (
            <Notice tone="caution" icon="alert" body={warning} />
          ) : null}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancel}
              style={styles.button}
            />
            <Button
              variant={tone === 'danger' ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </SlideIn>
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  scrim: {backgroundColor: colors.scrim},
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  card: {
    gap: space.md,
    width: '100%',
    maxWidth: 342,
    padding: space.xl - space.xs,
    paddingTop: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm + 2,
  },
  // Equal halves, or one above the other when a label needs more than half.
  button: {
    flexGrow: 1,
    minWidth: '47.5%',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
}));
