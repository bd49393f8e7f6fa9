import {useId} from 'react';
import {Defs, LinearGradient, RadialGradient, Stop} from 'react-native-svg';
import {darkCar, lightCar, useTheme, type CarPaint} from '../../theme';

type GradientName =
  | 'body'
  | 'glass'
  | 'gleam'
  | 'rim'
  | 'floor'
  | 'shadow'
  | 'dome'
  | 'beam'
  | 'tail'
  | 'signal';

export interface Brush {
  paint: CarPaint;
  id(name: GradientName): string;
  url(name: GradientName): string;
}

/** Gradient ids are unique to each drawing, since a browser shares them across the page. */
export function useBrush(): Brush {
  const prefix = useId().replace(/\W/g, '');
  const id = (name: GradientName) => `${name}-${prefix}`;
  return {
    paint: useTheme().dark ? darkCar : lightCar,
    id,
    url: name => `url(#${id(name)})`,
  };
}

const BODY_STOPS = [0, 0.36, 0.52, 0.76, 0.87, 1];

/** From top to bottom of the canvas, so that panels drawn apart match. */
const down = (y1: number, y2: number) =>
  ({gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y1, y2}) as const;

export function Gradients({paint, id}: Brush) {
  const glows = [
    ['floor', paint.floor],
    ['shadow', paint.shadow],
    ['beam', paint.beam],
    ['tail', paint.tailOn],
    ['signal', paint.signal],
  ] as const;
  return (
    <Defs>
      <LinearGradient id={id('body')} {...down(126, 304)}>
        {paint.body.map((color, index) => (
          <Stop key={color} offset={BODY_STOPS[index]} stopColor={color} />
        ))}
      </LinearGradient>
      <LinearGradient id={id('glass')} {...down(134, 198)}>
        {paint.glass.map((color, index) => (
          <Stop key={color} offset={index} stopColor={color} />
        ))}
      </LinearGradient>
      <LinearGradient id={id('gleam')} x1={0} y1={0} x2={1} y2={0}>
        <Stop offset={0} stopColor={paint.gleam} stopOpacity={0} />
        <Stop offset={0.5} stopColor={paint.gleam} />
        <Stop offset={1} stopColor={paint.gleam} stopOpacity={0} />
      </LinearGradient>
      <LinearGradient id={id('rim')} x1={0} y1={0} x2={0.6} y2={1}>
        <Stop offset={0} stopColor={paint.rimLight} />
        <Stop offset={1} stopColor={paint.rimDark} />
      </LinearGradient>
      {glows.map(([name, color]) => (
        <RadialGradient key={name} id={id(name)}>
          <Stop offset={0} stopColor={color} stopOpacity={0.9} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      ))}
    </Defs>
  );
}
