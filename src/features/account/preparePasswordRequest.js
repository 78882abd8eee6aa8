import { checkPassword } from '@parafa/domain/users';
import { collectErrors } from '@parafa/domain/validation';

export function preparePasswordRequest({ currentPassword, newPassword }) {
  return {
    errors: collectErrors({
      currentPassword: currentPassword === '' && 'required',
      newPassword: checkPassword(newPassword),
    }),
    async request(api) {
      await api.changePassword({ currentPassword, newPassword });
      return { isChanged: true };
    },
  };
}
