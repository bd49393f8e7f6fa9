import type {Clock} from '@fobless/protocol';
import {VirtualClock} from '../../dev/standins/VirtualClock';
import type {Radio, RadioLink} from '../../src/services/Radio';
import {BlePlxDouble} from './BlePlxDouble';
import {StorageDouble} from './StorageDouble';
import {launch, type System} from './system';

const ADVERT_MS = 500;

/** The radio adapter and the real ble-plx JavaScript, beside one advertising unit. */
export function radioRig(system: System) {
  const clock = new VirtualClock();
  const ble = new BlePlxDouble(system, clock);
  const storage = new StorageDouble();
  const unit = ble.addUnit('FB-0001');
  let process = {timersRun: true};

  function advertise() {
    ble.advertise();
    clock.after(ADVERT_MS, advertise);
  }
  advertise();

  function start(): Radio {
    const own = (process = {timersRun: true});
    const appClock: Clock = {
      ...clock,
      after: (ms, task) => clock.after(ms, () => own.timersRun && task()),
    };
    launch(system, {BlePlx: ble});
    const {createRadio} = require('../../platform/native/radio/createRadio');
    return createRadio(appClock, storage);
  }

  const rig = {
    clock,
    ble,
    storage,
    unit,
    radio: start(),

    stopTimers() {
      process.timersRun = false;
    },

    relaunch() {
      rig.stopTimers();
      ble.endProcess();
      rig.radio = start();
    },

    hold(serial = unit.serial) {
      const held = {
        log: [] as (string | number[])[],
        sightings: 0,
        link: undefined as unknown as RadioLink,
        stop: rig.radio.hold(serial, {
          onSighting: () => (held.sightings += 1),
          onConnect(link) {
            held.link = link;
            held.log.push('connect');
          },
          onPacket: packet => held.log.push([...packet]),
          onDisconnect: () => held.log.push('disconnect'),
        }),
      };
      return held;
    },

    /** A hold whose link has carried a packet, with its log cleared. */
    async connected() {
      ble.arrive(unit);
      const held = rig.hold();
      await clock.advance(1000);
      ble.notify(unit, [0]);
      await clock.advance(0);
      expect(held.log.splice(0)).toEqual(['connect', [0]]);
      return held;
    },
  };
  return rig;
}
