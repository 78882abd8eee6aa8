import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem } from './describeFailure';
import { applyProblemToForm } from './fieldErrors';
import { useSessionRenewal } from './useSessionRenewal';
import { findProblem, findRejection, isServerDiskFull } from '../../api/problems';
import { useSession } from '../../session/SessionContext';
import { selectIsExpired } from '../../store/syncStatusSlice';
import { useIsOnline } from '../records/useIsOnline';

/** @typedef {(api: import('axios').AxiosInstance) => Promise<object>} OnlineRequest */

function toProblem(error) {
  if (isServerDiskFull(error) || findProblem(error)?.status === 429) return findProblem(error);
  return findRejection(error) ?? { code: 'request_failed' };
}

/**
 * For a request that needs a connection and bypasses the queue. `sendRequest` and `submitForm` resolve with
 * the request's result, or with null after a failure, which `errorMessage` or a field then shows.
 *
 * @param {object} [form] The react-hook-form form that `submitForm` reads and that shows field errors.
 */
export function useOnlineRequest(form) {
  const { t } = useTranslation();
  const { api, store, sync } = useSession();
  const offerRenewal = useSessionRenewal();
  const isOnline = useIsOnline();
  const [isSending, setIsSending] = useState(false);
  const [problem, setProblem] = useState(null);
  const isSendingRef = useRef(false);

  function showProblem(newProblem) {
    setProblem(form ? applyProblemToForm(form, newProblem) : newProblem);
    return null;
  }

  const isExpired = () => selectIsExpired(store.getState());

  /** The server applies nothing with expired tokens, so the request is repeated after a sign-in. */
  async function sendWithRenewal(request) {
    try {
      return await request(api);
    } catch (error) {
      if (!isExpired()) return showProblem(toProblem(error));
      return (await offerRenewal())
        ? sendWithRenewal(request)
        : showProblem({ code: 'sign_in_required' });
    }
  }

  /** @param {OnlineRequest} request */
  async function sendRequest(request) {
    if (isSendingRef.current) return null;
    if (!isOnline && !isExpired()) return showProblem({ code: 'connection_required' });

    isSendingRef.current = true;
    setIsSending(true);
    setProblem(null);
    const result = await sendWithRenewal(request);
    // Even a request whose response was lost may have changed records.
    sync.syncNow();
    isSendingRef.current = false;
    setIsSending(false);
    return result;
  }

  /** @param {(values: object) => { errors: object[], request: OnlineRequest }} prepareRequest */
  async function submitForm(prepareRequest) {
    // handleSubmit clears the old errors, and makes each later edit clear that of its field.
    await form.handleSubmit(() => {})();
    const { errors, request } = prepareRequest(form.getValues());
    return errors.length > 0
      ? showProblem({ code: 'validation_failed', errors })
      : sendRequest(request);
  }

  return {
    sendRequest,
    submitForm,
    isSending,
    problem,
    errorMessage: problem && describeProblem(t, problem),
    clearProblem: () => setProblem(null),
  };
}
