/**
 * Lets the request run, but buffers its response. Resolves when the response is complete, with the
 * function that sends it.
 */
export function deferResponse(response) {
  const { write, end } = response;
  const bufferedWrites = [];

  return new Promise(resolve => {
    response.write = (...writeArguments) => {
      bufferedWrites.push(writeArguments);
      return true;
    };
    response.end = (...endArguments) => {
      resolve(function sendResponse() {
        for (const writeArguments of bufferedWrites) write.apply(response, writeArguments);
        end.apply(response, endArguments);
      });
      return response;
    };
  });
}
