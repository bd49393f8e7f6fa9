import {Button} from '../parts/Button';
import {Chip} from '../parts/Chip';
import {Logo} from '../parts/Logo';
import type {World} from '../world/World';

export function Masthead({world}: {world: World}) {
  const {cloud} = world.backend;
  return (
    <div className="masthead">
      <Logo size={40} />
      <div>
        <h1>Fobless preview</h1>
        <small>The app is real. This panel plays the world around it.</small>
      </div>
      {typeof cloud === 'string' ? (
        <Chip
          icon="server"
          tone="good"
          label={`Real server, ${new URL(cloud).host}`}
        />
      ) : (
        <Chip icon="memory" tone="caution" label="In-memory API" />
      )}
      <Button label="Start over" icon="restore" onPress={world.startOver} />
    </div>
  );
}
