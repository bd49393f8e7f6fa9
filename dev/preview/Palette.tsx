import {darkTheme, lightTheme, type Tone} from '../../src/theme/palette';
import {useValue} from './parts/useValue';
import type {Display} from './world/Display';

const variables = <Colours extends object>(light: Colours, dark: Colours) =>
  (Object.keys(light) as (keyof Colours & string)[])
    .map(name => `--${name}: light-dark(${light[name]}, ${dark[name]});`)
    .join('');

/** The app's colours as CSS variables, and a class for each of its tones. */
const rules = [
  `:root {${variables(lightTheme.colors, darkTheme.colors)}}`,
  ...(Object.keys(lightTheme.tones) as Tone[]).map(
    tone =>
      `.${tone} {${variables(lightTheme.tones[tone], darkTheme.tones[tone])}}`,
  ),
].join('');

/** A frame takes its page's colour scheme for the system's, so this sets the app's too. */
export const Palette = ({display}: {display: Display}) => (
  <style>{`${rules} :root {color-scheme: ${useValue(display.colorScheme)}}`}</style>
);
