import type {LatLon} from '@fobless/protocol';
import {useTranslation} from 'react-i18next';
import {Text} from '../Text';
import {coordinatesText} from './position';

/** Stands in for the streets that a map cannot draw. */
export function NoStreets({at}: {at: LatLon}) {
  const {t} = useTranslation();
  return (
    <Text variant="caption" tone="neutral" selectable>
      {t('map.noStreets', {coordinates: coordinatesText(at)})}
    </Text>
  );
}
