import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import type {MapViewProps} from '../../../src/services/MapView';
import {calls} from '../../../test/doubles/mapbox';
import {createMapView} from './createMapView';

jest.mock('@rnmapbox/maps', () => require('../../../test/doubles/mapbox'));

const place = {lat: 48, lon: 11};
const markerAt = (lat: number) => [
  {id: 'car', at: {...place, lat}, view: <Text>Car</Text>},
];
const content: MapViewProps = {
  dark: false,
  interactive: true,
  camera: {
    frame: {center: place, zoom: 15},
    padding: {top: 0, right: 0, bottom: 200, left: 0},
    durationMs: 500,
  },
  lines: [
    {
      id: 'route',
      shape: {type: 'FeatureCollection', features: []},
      color: 'red',
      width: 4,
    },
  ],
  markers: markerAt(48),
};

async function show() {
  calls.length = 0;
  const onChange = jest.fn((_: (connected: boolean) => void) => () => {});
  const Map = createMapView('pk.token', {onChange});
  const events = {onTiles: jest.fn(), onGesture: jest.fn()};
  render(<Map {...content} {...events} />);
  await screen.findByText('Car');
  return {
    ...events,
    reconnect: () => act(() => onChange.mock.lastCall![0](true)),
    change: (props: Partial<MapViewProps>) =>
      screen.rerender(<Map {...content} {...events} {...props} />),
  };
}

const map = () => screen.getByTestId('map');

it('has the token, and telemetry off, before the first map', async () => {
  await show();
  expect(calls.slice(0, 3)).toEqual([
    ['token', 'pk.token'],
    ['telemetry', false],
    ['shape', 'route'],
  ]);
  expect(screen.getByTestId('marker').props.coordinate).toEqual([11, 48]);
  expect(map().props.attributionPosition.bottom).toBeGreaterThan(200);
});

it('moves a marker without sending lines or camera again', async () => {
  const {change} = await show();
  calls.length = 0;
  change({markers: markerAt(49), lines: content.lines.map(l => ({...l}))});
  expect(screen.getByTestId('marker').props.coordinate).toEqual([11, 49]);
  expect(calls).toEqual([]);
});

it('recentres on the same place after a drag', async () => {
  const {change, onGesture} = await show();
  for (const isGestureActive of [false, true]) {
    fireEvent(map(), 'cameraChanged', {gestures: {isGestureActive}});
  }
  expect(onGesture).toHaveBeenCalledTimes(1);
  change({camera: {...content.camera}});
  expect(calls.at(-1)).toMatchObject(['camera', {centerCoordinate: [11, 48]}]);
});

it('draws on a plain ground until the streets can be had', async () => {
  const {onTiles, reconnect} = await show();
  fireEvent(map(), 'mapLoadingError');
  expect(JSON.parse(map().props.styleJSON).sources).toEqual({});
  expect(screen.getByText('Car')).toBeTruthy();

  reconnect();
  fireEvent(map(), 'didFinishLoadingStyle');
  expect(map().props.styleURL).toMatch(/^mapbox:/);
  expect(onTiles.mock.calls).toEqual([[false], [true]]);
});

it('keeps the streets it has when only tiles fail', async () => {
  const {onTiles} = await show();
  fireEvent(map(), 'didFinishLoadingStyle');
  fireEvent(map(), 'mapLoadingError');
  fireEvent(map(), 'mapLoadingError');
  expect(map().props.styleURL).toMatch(/^mapbox:/);
  expect(onTiles.mock.calls).toEqual([[true], [false]]);
});
