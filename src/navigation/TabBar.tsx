import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useVehicle} from '../hooks/useVehicle';
import {useUnreadQuery} from '../store/api/eventApi';
import {makeStyles, radius, space} from '../theme';
import type {TabRoutes} from './routes';

const ICONS = {
  Home: 'home-variant',
  Map: 'map',
  Trips: 'navigation-variant',
  Alerts: 'bell',
  Settings: 'cog',
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const unread = useUnreadQuery({vehicleId: useVehicle().id}).data?.count ?? 0;

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const tone = active ? 'primary' : 'neutral';
        const dotted = name === 'Alerts' && unread > 0;
        const label = t(`tabs.${name}`);
        const open = () => {
          // Lists scroll to their top on this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={
              dotted ? t('tabs.unreadAlerts', {count: unread}) : label
            }
            onPress={open}
            style={styles.tab}>
            <View style={[styles.indicator, active && styles.lit]} />
            <View>
              <Icon
                name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                tone={tone}
                size={24}
              />
              {dotted && <View style={styles.dot} />}
            </View>
            <Text
              variant="micro"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, tones}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingBottom: 6},
  indicator: {
    width: 24,
    height: 3,
    marginBottom: space.xs,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  lit: {backgroundColor: tones.primary.ink},
  dot: {
    position: 'absolute',
    top: -1,
    right: -2,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.danger.vivid,
  },
}));
