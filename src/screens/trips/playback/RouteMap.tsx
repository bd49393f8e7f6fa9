import {isOverLimit} from '@fobless/protocol';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppMap, type MapControl} from '../../../components/map/AppMap';
import {CarMarker} from '../../../components/map/CarMarker';
import {Pin} from '../../../components/map/Pin';
import {useTheme} from '../../../theme';
import type {Route} from './route';
import {momentAt, placeAt} from './timeline';
import {usePlayhead, type PlaybackProps} from './usePlayer';

interface Props extends PlaybackProps, MapControl {
  route: Route;
  ended: boolean;
}

export function RouteMap({player, timeline, route, ended, ...control}: Props) {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();

  // Red is also wider, for owners who cannot tell it from blue.
  const lines = useMemo(
    () => [
      {id: 'casing', shape: route.whole, color: colors.background, width: 8},
      {id: 'route', shape: route.whole, color: tones.accent.vivid, width: 4},
      {id: 'over-limit', shape: route.red, color: tones.danger.vivid, width: 7},
    ],
    [route, colors, tones],
  );

  const ends = useMemo(() => {
    const start = <Pin label={t('playback.start')} tone="good" size={18} />;
    const end = (
      <Pin
        label={t('playback.end')}
        tone="neutral"
        icon="flag-checkered"
        size={28}
      />
    );
    return [
      {id: 'start', at: timeline[0]!, view: start},
      ...(ended ? [{id: 'end', at: timeline.at(-1)!, view: end}] : []),
    ];
  }, [t, timeline, ended]);

  const atMs = usePlayhead(player, now => now.atMs);
  const {at, heading} = placeAt(timeline, atMs);
  const tone = isOverLimit(momentAt(timeline, atMs)) ? 'danger' : 'primary';
  const car = {
    id: 'car',
    at,
    view: <CarMarker heading={heading} tone={tone} />,
  };
  return <AppMap {...control} lines={lines} markers={[...ends, car]} />;
}
