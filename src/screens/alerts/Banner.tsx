import {useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {EVENT_LOOKS} from '../../components/eventLooks';
import {IconButton} from '../../components/IconButton';
import {RowContent} from '../../components/rows/RowContent';
import {SlideIn} from '../../components/SlideIn';
import {ToastClearanceContext} from '../../components/toast/useToast';
import {Touchable} from '../../components/Touchable';
import {useAnnounce} from '../../components/useAnnounce';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch} from '../../hooks/useStore';
import {noticeDismissed, type Notice} from '../../store/alerts/noticesSlice';
import {makeStyles, space} from '../../theme';

const STAY_MS = 6000;

const TAB_LOOKS = {
  Home: {icon: 'lock-open-alert', tone: 'danger'},
  Alerts: {icon: 'bell', tone: 'accent'},
} as const;

/** An urgent one stays until it is answered, and no toast covers it. */
export function Banner({notice, onOpen}: {notice: Notice; onOpen(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {clock, haptics} = useServices();
  const dispatch = useAppDispatch();
  const {id, title, body, urgent} = notice;
  const {opens} = notice.target;
  const look =
    typeof opens === 'string' ? TAB_LOOKS[opens] : EVENT_LOOKS[opens.type];

  useAnnounce(`${title}\n${body}`);
  useEffect(() => {
    haptics.play(notice.urgent ? 'error' : 'warning');
    return notice.urgent
      ? undefined
      : clock.after(STAY_MS, () => dispatch(noticeDismissed(notice.id)));
  }, [clock, dispatch, haptics, notice]);

  const keepClear = useContext(ToastClearanceContext);
  useEffect(() => () => keepClear(0), [keepClear]);

  return (
    <View
      role="alert"
      testID="alert-banner"
      onLayout={({nativeEvent: {layout}}) =>
        keepClear(layout.height + space.sm)
      }
      style={[styles.place, {top}]}>
      <SlideIn from={-top - 80}>
        <Card style={[styles.card, urgent && styles.urgent]}>
          <Touchable style={styles.content} onPress={onOpen}>
            <RowContent {...look} title={title} detail={body} />
          </Touchable>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.dismiss')}
            onPress={() => dispatch(noticeDismissed(id))}
          />
        </Card>
      </SlideIn>
    </View>
  );
}

const useStyles = makeStyles(({shadow, tones}) => ({
  place: {position: 'absolute', left: space.md, right: space.md},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: space.xs,
    boxShadow: shadow,
  },
  urgent: {borderWidth: 2, borderColor: tones.danger.vivid},
  content: {flex: 1, marginRight: -space.md},
}));
