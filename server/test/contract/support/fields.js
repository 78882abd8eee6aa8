/* A field's path is a list of keys into a request, such as `['body', 'lines', 0, 'date']`. */

function listSchemaFields(schema, path, isRequired) {
  const properties = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listSchemaFields(property, [...path, name], Boolean(schema.required?.includes(name))),
  );
  const items = schema.items ? listSchemaFields(schema.items, [...path, 0], false) : [];
  return [{ path, schema, isRequired }, ...properties, ...items];
}

/** Every field that the operation declares, at any depth, and each part of the request itself. */
export function listFields(operation) {
  return Object.entries(operation.schemas).flatMap(([part, schema]) =>
    listSchemaFields(schema, [part], false),
  );
}

export function listLeaves(value, path = []) {
  if (!(value instanceof Object)) return [{ path, value }];
  return Object.entries(value).flatMap(([key, child]) =>
    listLeaves(child, [...path, Array.isArray(value) ? Number(key) : key]),
  );
}

export function getField(container, path) {
  return path.reduce((value, key) => value?.[key], container);
}

/** Returns a copy. A computed key stays an own property, even `__proto__`. */
export function setField(container, [key, ...rest], value) {
  const child = rest.length > 0 ? setField(container?.[key], rest, value) : value;
  if (typeof key === 'number') return [container ?? []].flat().toSpliced(key, 1, child);
  return { ...container, [key]: child };
}
