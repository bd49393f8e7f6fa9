import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {AppMap} from '../../components/map/AppMap';
import {CarMarker} from '../../components/map/CarMarker';
import {frameOn} from '../../components/map/frames';
import {
  coordinatesText,
  headingOf,
  type CarPosition,
} from '../../components/map/position';
import {PositionBadge} from '../../components/map/PositionBadge';
import {StillUpdating} from '../../components/map/StillUpdating';
import {Text} from '../../components/Text';
import {useCarState} from '../../hooks/useCarState';
import {makeStyles, space} from '../../theme';

const ZOOM = 15;
const PADDING = {top: 0, right: 0, bottom: 0, left: 0};

interface PlaceProps {
  vehicleId: string;
  position: CarPosition;
}

function Place({vehicleId, position}: PlaceProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const heading = useCarState(vehicleId, headingOf);
  const [tiles, setTiles] = useState(true);
  const {lat, lon} = position;
  const camera = useMemo(
    () => ({frame: frameOn({lat, lon}, ZOOM), padding: PADDING, durationMs: 0}),
    [lat, lon],
  );
  const car = {id: 'car', at: position, view: <CarMarker heading={heading} />};
  return (
    <>
      <View style={styles.map} aria-hidden>
        <AppMap
          camera={camera}
          markers={[car]}
          interactive={false}
          onTiles={setTiles}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.words}>
          <PositionBadge
            vehicleId={vehicleId}
            position={position}
            tiles={tiles}
          />
          <Text variant="label" tone="neutral">
            {tiles ? t('map.open') : coordinatesText(position)}
          </Text>
          {!tiles && (
            <StillUpdating vehicleId={vehicleId} position={position} />
          )}
        </View>
        <Icon name="chevron-right" tone="neutral" />
      </View>
    </>
  );
}

interface Props {
  vehicleId: string;
  onPress(): void;
}

/** It reads the position itself, so that a fix draws nothing around it again. */
export function MapCard({vehicleId, onPress}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const position = useCarState(vehicleId, state => state?.position);
  return (
    <Card onPress={onPress} style={styles.card}>
      {position ? (
        <Place vehicleId={vehicleId} position={position} />
      ) : (
        <View style={[styles.row, styles.empty]}>
          <IconDisc icon="map-marker-question-outline" tone="neutral" />
          <View style={styles.words}>
            <Text variant="strong">{t('map.noPosition.title')}</Text>
          </View>
          <Icon name="chevron-right" tone="neutral" />
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  map: {height: 124, pointerEvents: 'none', backgroundColor: colors.sunken},
  row: {flexDirection: 'row', alignItems: 'center', padding: space.md},
  empty: {gap: space.md},
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
}));
