import assert from 'node:assert/strict';

export function assertProblem(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

export function assertFieldError(response, field, code) {
  assert.deepEqual(
    { status: response.status, errors: response.body.errors },
    { status: 422, errors: [{ field, code }] },
  );
}
