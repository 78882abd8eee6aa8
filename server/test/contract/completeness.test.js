import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';

import { listRows } from './rows/index.js';
import { OPERATIONS } from './support/operations.js';
import { loadConfig } from '../../src/config.js';
import { createRoutersBySegment } from '../../src/createApiRouter.js';
import { createApp } from '../../src/createApp.js';

function listRoutes(router, prefix = '') {
  return router.stack.flatMap(({ route, handle, rawPath }) => {
    if (handle.stack) return listRoutes(handle, rawPath === '/' ? prefix : prefix + rawPath);
    const path = prefix + route?.path.replace(/:(\w+)/g, '{$1}');
    return Object.keys(route?.methods ?? {}).map(method => `${method.toUpperCase()} ${path}`);
  });
}

test('Express serves exactly the operations of openapi.yaml', () => {
  const dependencies = {
    config: loadConfig({}),
    logger: pino({ enabled: false }),
    middleware: [],
    requestValidator: [],
  };
  const moduleRoutes = Object.entries(createRoutersBySegment(dependencies)).flatMap(
    ([segment, router]) => listRoutes(router).filter(route => route.split('/')[1] === segment),
  );

  assert.deepEqual(
    [...listRoutes(createApp(dependencies).router), ...moduleRoutes].sort(),
    OPERATIONS.map(({ method, path }) => `${method} ${path}`).sort(),
  );
});

test('every operation has a row in the access table', () => {
  const uncoveredOperations = OPERATIONS.filter(operation => listRows(operation).length === 0);

  assert.deepEqual(
    uncoveredOperations.map(({ operationId }) => operationId),
    [],
  );
});
