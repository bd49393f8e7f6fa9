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
    const phone = new PhoneDouble(new ManualClock());
    const {AppRegistry} = launch('android', {
      RNBackgroundActions: service,
      FoblessPhone: phone,
    });
    const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    const background: Background =
      require('./createAndroidBackground').createAndroidBackground({
        check: async () => bluetooth,
      });
    return {service, phone, tasks, background};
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
    service.refuses = true;
    await expect(background.start(notice)).rejects.toThrow('not allowed');
    service.refuses = false;
    await background.start(notice);
    expect(service.running).not.toBeNull();
  });

  it('keeps the task of a boot running until the service has taken over', async () => {
    const {tasks, background} = start();
    const ended = jest.fn();
    const [, wake] = tasks.mock.calls.find(([name]) => name === 'Wake')!;
    void wake()({}).then(ended);
    await settle();
    expect(ended).not.toHaveBeenCalled();
    await background.start(notice);
    expect(ended).toHaveBeenCalled();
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
