import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { usePlatform } from '../../../platform/PlatformContext';
import { parseWorkspaceAddress } from '../../../session/parseWorkspaceAddress';
import { usePreferences } from '../../../session/PreferencesProvider';
import { useSessionManager } from '../../../session/SessionContext';

export function useSignIn() {
  const { config } = usePlatform();
  const sessionManager = useSessionManager();
  const { language, workspaceAddress, updatePreferences } = usePreferences();
  const form = useForm({ defaultValues: { workspaceAddress } });
  const [hasFailed, setHasFailed] = useState(false);

  const signIn = form.handleSubmit(async values => {
    setHasFailed(false);
    const { errorCode, ...server } = parseWorkspaceAddress(values.workspaceAddress, config);
    if (errorCode) {
      form.setError('workspaceAddress', { type: errorCode });
      return;
    }
    updatePreferences({ workspaceAddress: values.workspaceAddress.trim() });
    await sessionManager.signIn({ ...server, language }).catch(() => setHasFailed(true));
  });

  return { control: form.control, signIn, isSigningIn: form.formState.isSubmitting, hasFailed };
}
