export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}
