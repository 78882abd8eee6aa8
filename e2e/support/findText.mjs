/** Screens under the top one stay in the page, hidden. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}
