import {Card} from '../parts/Card';
import {ChoiceRow} from '../parts/Choice';
import {Switch} from '../parts/Switch';
import {SCREENS, type Display, type ScreenSize} from '../world/Display';

const SIZES = Object.keys(SCREENS) as ScreenSize[];

export const DisplayCard = ({display}: {display: Display}) => (
  <Card title="Screen" icon="palette-outline">
    <ChoiceRow
      label="Appearance"
      value={display.colorScheme}
      options={[
        ['light dark', 'System'],
        ['light', 'Light'],
        ['dark', 'Dark'],
      ]}
    />
    <ChoiceRow
      label="Language"
      value={display.language}
      options={[
        ['en-IE', 'English'],
        ['en-US', 'US English'],
        ['es-ES', 'Español'],
      ]}
    />
    <ChoiceRow
      label="Size"
      value={display.size}
      options={SIZES.map(size => [size, size])}
    />
    <Switch label="Large text" value={display.largeText} />
    <Switch label="Map tiles" value={display.mapTiles} />
    <Switch
      label="Map token"
      hint="Part of the build, so the app restarts"
      value={display.mapToken}
    />
  </Card>
);
