import axe from 'axe-core';
import type {Locator} from 'playwright-core';

/** What axe-core finds serious or critical in the document that holds `body`, frames left out. */
export async function audit(body: Locator): Promise<string[]> {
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
