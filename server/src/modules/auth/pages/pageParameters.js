import { readParameter } from '../readParameter.js';

/** A form submission carries the parameters of the page's URL as hidden fields. */
export function readPageParameter(request, name) {
  return readParameter(request.body, name) || readParameter(request.query, name);
}

export function readCredentials(request) {
  return {
    workspace: readPageParameter(request, 'workspace'),
    email: readParameter(request.body, 'email'),
    password: readParameter(request.body, 'password'),
  };
}
