import type {Trip, TripPoint} from '@fobless/protocol';
import {useMemo} from 'react';
import {MapStage} from '../../../components/map/MapStage';
import {useMapStage} from '../../../components/map/useMapStage';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {ShareTrip} from '../share/ShareTrip';
import {TripSummary} from '../TripSummary';
import {Legend} from './Legend';
import {Readout} from './Readout';
import {routeOf} from './route';
import {RouteMap} from './RouteMap';
import {Scrubber} from './Scrubber';
import {timelineOf} from './timeline';
import {Transport} from './Transport';
import {usePlayer} from './usePlayer';

/** A trip with two points or more. */
export function Playback({trip, points}: {trip: Trip; points: TripPoint[]}) {
  const format = useFormat();
  const now = useNow(60_000);
  const timeline = useMemo(() => timelineOf(points), [points]);
  const route = useMemo(() => routeOf(timeline), [timeline]);
  const stage = useMapStage(route.frame);
  const playback = {timeline, player: usePlayer(timeline)};
  return (
    <MapStage
      stage={stage}
      title={format.dateTime(trip.startAt, now)}
      action={<ShareTrip trip={trip} points={points} />}
      map={
        <RouteMap
          {...stage.control}
          {...playback}
          route={route}
          ended={trip.endAt !== null}
        />
      }
      summary={
        <>
          <Readout {...playback} tiles={stage.tiles} />
          <Scrubber {...playback} />
          <Legend />
          <Transport player={playback.player} />
        </>
      }>
      <TripSummary trip={trip} />
    </MapStage>
  );
}
