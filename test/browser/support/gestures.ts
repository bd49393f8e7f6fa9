import type {Locator} from 'playwright-core';

/** Puts a finger on a control, and lifts it once `during` is over. */
async function touch(
  control: Locator,
  during: (moveTo: (share: number) => Promise<void>) => Promise<unknown>,
) {
  const {mouse} = control.page();
  await control.hover();
  const {x, y, width, height} = (await control.boundingBox())!;
  await mouse.down();
  await during(share =>
    mouse.move(x + share * width, y + height / 2, {steps: 4}),
  );
  await mouse.up();
}

export const holdUntil = (control: Locator, outcome: Locator) =>
  touch(control, () => outcome.waitFor());

export const swipeLeft = (row: Locator) => touch(row, moveTo => moveTo(0));

/** Closes in on a value by halves, as a finger would. */
export const slideTo = (slider: Locator, wanted: number) =>
  touch(slider, async moveTo => {
    let share = 0.5;
    for (let step = 0.25; step > 0.0005; step /= 2) {
      await moveTo(share);
      await slider.evaluate(
        () => new Promise(idle => requestIdleCallback(idle, {timeout: 2000})),
      );
      const value = Number(await slider.getAttribute('aria-valuenow'));
      if (value === wanted) {
        return;
      }
      share += value < wanted ? step : -step;
    }
    throw new Error(`The slider cannot be set to ${wanted}.`);
  });
