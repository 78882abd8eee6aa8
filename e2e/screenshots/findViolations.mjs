import axe from 'axe-core';

const REPORTED_IMPACTS = ['serious', 'critical'];

function describeNode({ html, failureSummary }) {
  return `${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary.replace(/\s+/g, ' ')}`;
}

/** One line for each element that has a serious or critical accessibility violation. */
export async function findViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run('body', { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${describeNode(node)}`));
}
