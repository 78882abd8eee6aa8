function isJsonResponse(response) {
  return /^application\/(problem\+)?json/.test(response.headers['content-type'] ?? '');
}

/** A captive portal responds 200 with a page of its own. */
export function assertApiResponse(response) {
  const isFile = response.config.responseType === 'arraybuffer';
  const isExpected = isFile
    ? response.headers['content-disposition'] !== undefined
    : response.status === 204 || (isJsonResponse(response) && typeof response.data === 'object');
  if (!isExpected) {
    throw new Error(
      `${response.config.url} responded with content-type=${response.headers['content-type']}`,
    );
  }
  return response;
}

/**
 * The API's own error in a failed request, or null for a network error, a timeout or a foreign body.
 *
 * @returns {import('./schema').Problem | null}
 */
export function findProblem(error) {
  const { response } = error;
  if (!response || !isJsonResponse(response) || typeof response.data?.code !== 'string') {
    return null;
  }
  return { ...response.data, status: response.status };
}

/** The problem, if the server rejected the request itself, so that repeating it cannot help. */
export function findRejection(error) {
  const problem = findProblem(error);
  const isFinal = problem !== null && problem.status < 500 && ![401, 429].includes(problem.status);
  return isFinal ? problem : null;
}

export function isServerDiskFull(error) {
  return findProblem(error)?.code === 'storage_full';
}
