import axe from 'axe-core';
import type {Locator} from 'playwright-core';
import {TARGET} from '../../../src/theme/metrics';
import {darkTheme} from '../../../src/theme/palette';

async function runAxe(body: Locator): Promise<string[]> {
  await body.evaluate((element, source) => {
    if (!('axe' in window)) {
      const script = document.createElement('script');
      element.append(Object.assign(script, {text: source}));
    }
  }, axe.source);

  const {violations} = await body.evaluate(() =>
    (window as unknown as {axe: typeof axe}).axe.run({
      iframes: false,
      resultTypes: ['violations'],
    }),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.replace(/ class=".*?"/g, '')} ${failureSummary}`,
      ),
    );
}

/** What axe-core finds serious or critical in the document that holds `body`, frames left out. */
export async function audit(body: Locator): Promise<string[]> {
  // What is still fading in has too little contrast, so a finding has to last.
  return (await runAxe(body)).length > 0 ? runAxe(body) : [];
}

/** Whether anything is drawn on the dark theme's ground. */
export const isDark = (body: Locator): Promise<boolean> =>
  body.evaluate((element, ground) => {
    const {style} = document.createElement('div');
    style.color = ground;
    return [...element.querySelectorAll('div')].some(
      box => getComputedStyle(box).backgroundColor === style.color,
    );
  }, darkTheme.colors.background);

const CONTROLS = ['button', 'radio', 'slider', 'switch', 'tab']
  .map(role => `[role=${role}]`)
  .concat('input')
  .join();

/** The drawn controls that are too small for a thumb. */
export const smallTargets = (body: Locator): Promise<string[]> =>
  body
    .locator(CONTROLS)
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter(
            ({offsetWidth: width, offsetHeight: height}) =>
              height > 0 && Math.min(width, height) < least,
          )
          .map(
            control => `Too small: ${control.ariaLabel ?? control.innerText}`,
          ),
      TARGET,
    );
