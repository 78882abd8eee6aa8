import { createFaultInjector } from './createFaultInjector.mjs';
import { requireServerPackage } from '../requireServerPackage.mjs';

const { Router } = requireServerPackage('express');

const MAX_LOGGED_REQUEST_COUNT = 10_000;

/**
 * Injects faults into the API's requests and logs them. A request with the `X-Dev-Fixture` header is
 * a test's own set-up or check, and is exempt from both.
 */
export function createFaultRoutes() {
  const injector = createFaultInjector();
  const requests = [];
  const routes = Router();

  routes.post('/dev/faults', (request, response) => {
    injector.addFault(request.body ?? {});
    response.sendStatus(204);
  });
  routes.delete('/dev/faults', (_request, response) => {
    injector.clearFaults();
    response.sendStatus(204);
  });
  routes.post('/dev/faults/release', (_request, response) => {
    injector.releaseResponses();
    response.sendStatus(204);
  });
  routes.get('/dev/requests', (_request, response) => {
    response.json(requests);
  });
  routes.delete('/dev/requests', (_request, response) => {
    requests.length = 0;
    response.sendStatus(204);
  });

  routes.use((request, response, next) => {
    if (request.get('X-Dev-Fixture')) return next();

    const { method, path } = request;
    requests.push({ method, path, idempotencyKey: request.get('Idempotency-Key') ?? null });
    if (requests.length > MAX_LOGGED_REQUEST_COUNT) requests.shift();
    return injector.injectFault(request, response, next);
  });
  return routes;
}
