import { postSignInForm } from './signIn.js';

export async function failSignIns(server, failureCount, fields) {
  for (let index = 0; index < failureCount; index++) {
    await postSignInForm(server, { password: 'wrong', ...fields });
  }
}
