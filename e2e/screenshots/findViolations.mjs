import axe from 'axe-core';

const REPORTED_IMPACTS = ['serious', 'critical'];
const NATIVE_STATE_FAILURE_PATTERN = /not allowed: aria-(selected|valuetext)="[^"]*"$/;

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  // Requires all visible text verbatim and in order, so "Monday, 11 Jan" fails for "Mon 11".
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

/** VoiceOver and TalkBack announce a button's value and selection. ARIA has neither for a button. */
function isNativeButtonState({ html, failureSummary }) {
  const [, ...failures] = failureSummary.split('\n');
  return (
    html.startsWith('<button') &&
    failures.every(failure => NATIVE_STATE_FAILURE_PATTERN.test(failure))
  );
}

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
    .flatMap(({ id, nodes }) =>
      nodes.filter(node => !isNativeButtonState(node)).map(node => `${id}: ${describeNode(node)}`),
    );
}
