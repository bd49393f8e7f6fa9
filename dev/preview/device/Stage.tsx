import {useSyncExternalStore, type CSSProperties} from 'react';
import {Choice} from '../parts/Choice';
import {useValue} from '../parts/useValue';
import {SCREENS} from '../world/Display';
import type {World} from '../world/World';
import {PhoneScreen} from './PhoneScreen';

const BEZEL = 10;
/** What the page keeps around the phone, the switch between phones included. */
const MARGIN = {width: 24, height: 76};

function onResize(listener: () => void) {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

/** The phone in hand, shrunk to fit the window. The other keeps running behind it. */
export function Stage({world}: {world: World}) {
  const {width, height, top, bottom, corner} =
    SCREENS[useValue(world.display.size)];
  const inHand = useValue(world.inHand);
  const scale = useSyncExternalStore(onResize, () =>
    Math.min(
      1,
      (innerWidth - MARGIN.width) / (width + 2 * BEZEL),
      (innerHeight - MARGIN.height) / (height + 2 * BEZEL),
    ),
  );
  const lengths = {width, height, top, bottom, corner, bezel: BEZEL};
  const measures = Object.fromEntries([
    ['--scale', scale],
    ...Object.entries(lengths).map(([name, px]) => [`--${name}`, `${px}px`]),
  ]) as CSSProperties;

  return (
    <section className="stage" aria-label="Phones" style={measures}>
      <Choice
        label="Phone in hand"
        value={world.inHand}
        options={world.handsets.map(handset => [handset, handset.name])}
      />
      <div className="phone-room">
        <div className="phone">
          {world.handsets.map(handset => (
            <PhoneScreen
              key={handset.name}
              handset={handset}
              inHand={handset === inHand}
            />
          ))}
        </div>
      </div>
    </section>
  );
}
