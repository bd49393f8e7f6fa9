import {setImmediate as settle} from 'node:timers/promises';
import {ManualClock} from '../../../dev/standins/ManualClock';
import type {Background} from '../../../src/services/Background';
import {BackgroundActionsDouble} from '../../../test/doubles/BackgroundActionsDouble';
import {PhoneDouble} from '../../../test/doubles/PhoneDouble';
import {launch} from '../../../test/doubles/system';

const notice = {title: 'Phone key is on', text: 'Your car opens for you.'};

describe('on Android', () => {
  function start(bluetooth = 'granted') {
    const service = new BackgroundActionsDouble();
    const clock = new ManualClock();
    const phone = new PhoneDouble(clock);
    const {AppRegistry} = launch('android', {
      RNBackgroundActions: service,
      FoblessPhone: phone,
    });
    const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    const background: Background =
      require('./createAndroidBackground').createAndroidBackground(clock, {
        check: async () => bluetooth,
      });
    return {service, clock, phone, tasks, background};
  }

  it('starts one connectedDevice service, and rewords it when started again', async () => {
    const {service, phone, background} = start();
    await Promise.all([
      background.start(notice),
      background.start({title: 'Llave activa', text: 'Tu coche se abre.'}),
    ]);
    expect(service.starts).toBe(1);
    expect(service.running).toMatchObject({
      taskTitle: 'Llave activa',
      foregroundServiceType: ['connectedDevice'],
    });
    expect(phone.startsByItself).toBe(true);
  });

  it('stays stopped across a reboot when a stop follows a start closely', async () => {
    const {service, phone, background} = start();
    await Promise.all([background.start(notice), background.stop()]);
    expect(service.running).toBeNull();
    expect(phone.startsByItself).toBe(false);
  });

  it('rejects without the Bluetooth permission, where the service would crash', async () => {
    const {service, background} = start('denied');
    await expect(background.start(notice)).rejects.toThrow('Bluetooth');
    expect(service.starts).toBe(0);
  });

  it('rejects a start that Android refuses, and can start later', async () => {
    const {service, background} = start();
    service.refuses = 'call';
    await expect(background.start(notice)).rejects.toThrow('not allowed');
    service.refuses = null;
    await background.start(notice);
    expect(service.running).not.toBeNull();
  });

  it('rejects when the service never comes up, and can start later', async () => {
    const {service, clock, background} = start();
    service.refuses = 'service';
    const refused = background.start(notice);
    await settle();
    await settle();
    clock.stepUntil(60_000);
    await expect(refused).rejects.toThrow('did not start');
    service.refuses = null;
    await background.start(notice);
    expect(service.running).not.toBeNull();
  });

  it('keeps the task of a boot running until the service has taken over', async () => {
    const {service, tasks, background} = start();
    const [, wake] = tasks.mock.calls.find(([name]) => name === 'Wake')!;
    const runningAtItsEnd = wake()({}).then(() => service.running);
    await settle();
    await background.start(notice);
    expect(await runningAtItsEnd).not.toBeNull();
  });
});

it('keeps iOS awake until the last piece of work has settled', async () => {
  const task = new BackgroundActionsDouble();
  launch('ios', {RNBackgroundActions: task});
  const background: Background =
    require('./createIosBackground').createIosBackground();
  let finishSlowWork = () => {};
  background.finish(new Promise<void>(resolve => (finishSlowWork = resolve)));
  background.finish(Promise.reject(new Error('offline')));
  await settle();
  expect(task.running).not.toBeNull();
  finishSlowWork();
  await settle();
  expect(task.running).toBeNull();
});
