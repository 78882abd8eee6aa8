import axe from 'axe-core';

const REPORTED_IMPACTS = ['serious', 'critical'];

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  rules: {
    // A phone announces a picker's value apart from its name, and this rule requires it in the name.
    'label-content-name-mismatch': { enabled: false },
    // About scrolling with a browser's keyboard. A phone's scroll view needs no focusable content.
    'scrollable-region-focusable': { enabled: false },
  },
};

function describeNode({ html, failureSummary }) {
  return `${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary.replace(/\s+/g, ' ')}`;
}

/** One line for each element that has a serious or critical accessibility violation. */
export async function findViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    options => window.axe.run('body', options),
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${describeNode(node)}`));
}
