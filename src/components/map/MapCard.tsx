import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCarMotion} from '../../hooks/useCarState';
import {makeStyles, space} from '../../theme';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {IconDisc} from '../IconDisc';
import {Text} from '../Text';
import {AppMap} from './AppMap';
import {CarMarker} from './CarMarker';
import {frameOn} from './frames';
import {coordinatesText, headingOf, type CarPosition} from './position';
import {PositionBadge} from './PositionBadge';
import {StillUpdating} from './StillUpdating';

const ZOOM = 15;
const PADDING = {top: 0, right: 0, bottom: 0, left: 0};

interface PlaceProps {
  vehicleId: string;
  position: CarPosition;
}

function Place({vehicleId, position}: PlaceProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const heading = useCarMotion(vehicleId, headingOf);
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

/** Leads to the live map. It reads the position itself, so that a new fix draws only this card again. */
export function MapCard({vehicleId}: {vehicleId: string}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const styles = useStyles();
  const position = useCarMotion(vehicleId, state => state?.position);
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', {screen: 'Map'}, {pop: true})}
      style={styles.card}>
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
