import { setTimeout as delay } from 'node:timers/promises';

import { deferResponse } from './deferResponse.mjs';
import { assertValid, ERROR_STATUSES } from '../../../server/src/http/errors.js';
import { sendProblem } from '../../../server/src/http/handleError.js';

/**
 * @typedef {object} Fault
 * @property {'problem' | 'captive-portal' | 'delay' | 'hold' | 'drop'} [type] Default `problem`. The
 *   first two answer in the server's place. The others apply the request and affect only its response.
 * @property {string} [method] Default: any.
 * @property {string} [pathPrefix] Default: any.
 * @property {number | null} [count] How many requests it affects. Default 1; null for no limit.
 * @property {number} [status] Required for `problem`.
 * @property {object} [problem] Members that the problem gains or changes, such as `code` and `errors`.
 * @property {number} [delayMs] Required for `delay`.
 */

const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Accept the terms</h1>';

function findDefaultCode(status) {
  return Object.keys(ERROR_STATUSES).find(code => ERROR_STATUSES[code] === status);
}

const FAULT_HANDLERS = {
  problem({ status, problem }, response) {
    sendProblem(response, {
      status,
      code: findDefaultCode(status),
      detail: `injected fault with status=${status}`,
      ...(status === 422 && { errors: [] }),
      ...problem,
    });
  },
  'captive-portal'(_fault, response) {
    response.type('html').send(CAPTIVE_PORTAL_PAGE);
  },
  async delay({ delayMs }, response, next) {
    const [sendResponse] = await Promise.all([deferResponse(response), delay(delayMs), next()]);
    sendResponse();
  },
  async hold({ releasePromise }, response, next) {
    const [sendResponse] = await Promise.all([deferResponse(response), releasePromise, next()]);
    sendResponse();
  },
  async drop(_fault, response, next) {
    await Promise.all([deferResponse(response), next()]);
    response.destroy();
  },
};

function validateFault({ type, status, delayMs }) {
  const validityByField = {
    type: Object.hasOwn(FAULT_HANDLERS, type),
    status: type !== 'problem' || findDefaultCode(status) !== undefined,
    delayMs: type !== 'delay' || delayMs >= 0,
  };
  return Object.keys(validityByField)
    .filter(field => !validityByField[field])
    .map(field => ({ field, code: 'invalid' }));
}

function isMatch({ method, pathPrefix, count }, request) {
  const hasMethod = method === undefined || method.toUpperCase() === request.method;
  return count > 0 && hasMethod && request.path.startsWith(pathPrefix);
}

export function createFaultInjector() {
  let faults = [];

  /** Sends the held responses and stops holding new ones. */
  function releaseResponses() {
    for (const fault of faults) fault.release();
    faults = faults.filter(fault => fault.type !== 'hold');
  }

  return {
    /** @param {Fault} input */
    addFault({ count = 1, ...input }) {
      const fault = { type: 'problem', pathPrefix: '/', ...input, count: count ?? Infinity };
      assertValid(validateFault(fault));
      fault.releasePromise = new Promise(resolve => {
        fault.release = resolve;
      });
      faults.push(fault);
    },
    releaseResponses,
    clearFaults() {
      releaseResponses();
      faults = [];
    },
    injectFault(request, response, next) {
      const fault = faults.find(candidate => isMatch(candidate, request));
      if (!fault) return next();
      fault.count -= 1;
      return FAULT_HANDLERS[fault.type](fault, response, next);
    },
  };
}
