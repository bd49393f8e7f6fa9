import {between, type LatLon} from '@fobless/protocol';
import {useEffect, useRef, useState} from 'react';

/** Slides to each new place. It trails the reports and never guesses ahead of them. */
export function useGlide({lat, lon}: LatLon, durationMs: number): LatLon {
  const [shown, setShown] = useState({lat, lon});
  const reached = useRef(shown);

  useEffect(() => {
    const from = reached.current;
    if (from.lat === lat && from.lon === lon) {
      return;
    }
    let startedAt: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      startedAt ??= time;
      const share = durationMs > 0 ? (time - startedAt) / durationMs : 1;
      reached.current =
        share < 1 ? between(from, {lat, lon}, share) : {lat, lon};
      setShown(reached.current);
      if (share < 1) {
        frame = requestAnimationFrame(step);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lon, durationMs]);

  return shown;
}
