import { readTranslations } from '../support/readTranslations.mjs';

/**
 * One action on a screen. `tap` and `fill` are translation keys.
 *
 * @typedef {object} Step
 * @property {string} [tap]
 * @property {string} [tapText] Text from the demo data.
 * @property {string} [fill] The field that receives `text`.
 * @property {string} [text]
 * @property {object} [file] With `tap`: the file to give to the picker that it opens.
 * @property {boolean} [isScrolledToEnd]
 * @property {boolean} [isCameraDenied]
 * @property {boolean} [isPopupBlocked] The sign-in page then fails to open.
 * @property {boolean} [isIdGeneratorFailing] A form for a new record then throws while it renders.
 */

async function translateKey(language, key) {
  const [namespace, ...segments] = key.split('.');
  const texts = await readTranslations(language, namespace);
  const text = segments.reduce((node, segment) => node?.[segment], texts);
  if (typeof text !== 'string') throw new Error(`key=${key} has no text in language=${language}`);
  return text;
}

/** Matches the label with any placeholder values, and with a count or a value after it. */
function toLabelPattern(label) {
  const source = label.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '.+');
  return new RegExp(`^${source}($| ·|[,:])`);
}

/** The last match is the topmost: sheets and action bars follow the content in the page. */
function findControl(page, label) {
  const pattern = toLabelPattern(label);
  return page.getByLabel(pattern).or(page.getByText(pattern)).filter({ visible: true }).last();
}

function scrollToEnd() {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  }
}

function denyCameraUntilRestart() {
  const { href } = location;
  history.replaceState(history.state, '', '?camera=denied');
  window.addEventListener('restartapp', () => history.replaceState(history.state, '', href), {
    once: true,
  });
}

function failIdGeneratorUntilRestart() {
  crypto.randomUUID = () => {
    throw new Error('randomUUID failed because isIdGeneratorFailing=true');
  };
  window.addEventListener('restartapp', () => delete crypto.randomUUID, { once: true });
}

function blockPopupsUntilRestart() {
  const { open } = window;
  window.open = () => null;
  window.addEventListener('restartapp', () => Object.assign(window, { open }), { once: true });
}

/** @param {Step} step */
export async function runStep({ page, language }, step) {
  if (step.isScrolledToEnd) return page.evaluate(scrollToEnd);
  if (step.isIdGeneratorFailing) return page.evaluate(failIdGeneratorUntilRestart);
  if (step.isCameraDenied) return page.evaluate(denyCameraUntilRestart);
  if (step.isPopupBlocked) return page.evaluate(blockPopupsUntilRestart);
  if (step.tapText) return findControl(page, step.tapText).click();

  const label = await translateKey(language, step.tap ?? step.fill);
  if (step.fill) {
    const fields = page.getByLabel(toLabelPattern(label)).and(page.locator('input, textarea'));
    return fields.filter({ visible: true }).last().fill(step.text);
  }
  const fileChooser = step.file && page.waitForEvent('filechooser');
  await findControl(page, label).click();
  return fileChooser && (await fileChooser).setFiles(step.file);
}
