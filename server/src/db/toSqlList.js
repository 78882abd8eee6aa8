/** For the right side of `IN`. It takes constants only, since it escapes nothing. */
export function toSqlList(constants) {
  return `(${constants.map(constant => `'${constant}'`).join(', ')})`;
}
