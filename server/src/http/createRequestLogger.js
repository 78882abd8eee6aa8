import { pinoHttp } from 'pino-http';

/** Headers, query strings and bodies hold tokens, codes and passwords, so none is logged. */
function serializeRequest(request) {
  return { method: request.method, path: request.originalUrl.split('?')[0], ip: request.ip };
}

function serializeResponse(response) {
  return { statusCode: response.statusCode, userId: response.req.context?.userId };
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: { req: serializeRequest, res: serializeResponse },
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}
