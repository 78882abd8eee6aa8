function listEntries(fields = {}) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => [name, item]));
}

function encodeMultipart(body) {
  const form = new FormData();
  for (const [name, value] of listEntries(body)) form.append(name, value);
  return form;
}

const BODY_ENCODERS = {
  'application/json': body => new Blob([JSON.stringify(body)], { type: 'application/json' }),
  'application/x-www-form-urlencoded': body => new URLSearchParams(listEntries(body)),
  'multipart/form-data': encodeMultipart,
};

function buildUrl(server, operation, { params, query }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return `${server.url}${path}?${new URLSearchParams(listEntries(query))}`;
}

/** `request` has `params`, `query`, `headers`, and `body` or the already encoded `rawBody`. */
export async function sendRequest({ server, operation, accessToken }, request) {
  const { headers, body, rawBody } = request;
  const response = await fetch(buildUrl(server, operation, request), {
    method: operation.method,
    headers: { ...(accessToken && { Authorization: `Bearer ${accessToken}` }), ...headers },
    body: rawBody ?? (body === undefined ? body : BODY_ENCODERS[operation.mediaType](body)),
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}
