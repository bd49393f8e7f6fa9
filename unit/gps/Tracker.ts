import type {GpsFix, Hardware} from '../Hardware';
import type {Calendar} from '../storage/Calendar';
import {Durable} from '../storage/Durable';
import {FixFilter} from './FixFilter';
import {Movement, type Position, type Step} from './Movement';

const SAVE_GAP_MOVING_MS = 5000;
const SAVE_GAP_STANDING_MS = 60 * 60_000;

/** Turns the receiver's fixes into the car's position, and remembers it for a restart under a roof. */
export class Tracker {
  private readonly filter;
  /** Its `at` is a date, since uptime starts again. */
  private readonly record;
  private movement: Movement;
  private savedAt = -Infinity;

  constructor(
    private readonly hardware: Pick<Hardware, 'car' | 'clock' | 'flash'>,
    private readonly calendar: Calendar,
  ) {
    this.record = new Durable<{last: Position | null}>(
      hardware.flash,
      'position',
      {last: null},
    );
    const {last} = this.record.value;
    const before = last && {
      ...last,
      at: hardware.clock.uptime() - Math.max(0, calendar.now() - last.at),
    };
    this.filter = new FixFilter(
      before && {...before, speedKmh: null, hdop: null},
    );
    this.movement = new Movement(before && {...before, speedKmh: 0});
  }

  get position(): Position | null {
    return this.movement.position;
  }

  add(fix: GpsFix, at: number): Step[] {
    const {fixes, overruled} = this.filter.add({...fix, at});
    if (overruled) {
      this.movement = new Movement(null);
    }
    const {ignitionOn} = this.hardware.car.read();
    const steps = fixes.flatMap(believed =>
      this.movement.add(believed, ignitionOn),
    );
    const gap = steps.length > 0 ? SAVE_GAP_MOVING_MS : SAVE_GAP_STANDING_MS;
    if (
      fixes.length > 0 &&
      (overruled || at - this.savedAt >= gap || steps.at(-1)?.speedKmh === 0)
    ) {
      this.save();
    }
    return steps;
  }

  park(): Step[] {
    const steps = this.movement.park();
    this.save();
    return steps;
  }

  private save(): void {
    const {position} = this;
    this.savedAt = this.hardware.clock.uptime();
    this.record.update({
      last: position && {...position, at: this.calendar.timeAt(position.at)},
    });
  }
}
