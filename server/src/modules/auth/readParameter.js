/** A parameter that is missing, repeated or not a string reads as an empty string. */
export function readParameter(source, name) {
  const value = source?.[name];
  return typeof value === 'string' ? value : '';
}
