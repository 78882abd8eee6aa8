import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useOnlineRequest } from '../../../entities/saves/useOnlineRequest';
import { usePlatform } from '../../../platform/PlatformContext';
import { useSync } from '../../../session/SessionContext';
import { postImport } from '../postImport';

const INITIAL_OPTIONS = { encoding: 'utf-8', columnMapping: {} };

/** Previews `file` at once and after each change of its options, then imports it on request. */
export function useImport({ kind, file }) {
  const sync = useSync();
  const { files, haptics } = usePlatform();
  const { sendRequest, isSending, problem, errorMessage } = useOnlineRequest();
  const [request, setRequest] = useState({ ...INITIAL_OPTIONS, dryRun: true });
  const [response, setResponse] = useState({ result: null, isImported: false });
  const [progress, setProgress] = useState(null);
  const signalRef = useRef(null);

  function runImportRequest(newRequest) {
    return sendRequest(async api => {
      const dependencies = { api, sync, files, signal: signalRef.current };
      const result = await postImport(dependencies, { ...newRequest, kind, file }, setProgress);
      setResponse({ result, isImported: !newRequest.dryRun });
      if (!newRequest.dryRun) haptics.signalSuccess();
    });
  }

  const sendFirstRequest = useEffectEvent(() => runImportRequest(request));
  useEffect(() => {
    const controller = new AbortController();
    signalRef.current = controller.signal;
    sendFirstRequest();
    return () => controller.abort();
  }, []);

  function changeRequest(changes) {
    if (isSending) return;
    const newRequest = { ...request, dryRun: true, ...changes };
    setRequest(newRequest);
    runImportRequest(newRequest);
  }

  function mapColumn(field, index) {
    const otherEntries = Object.entries(request.columnMapping).filter(
      ([, other]) => other === null || other !== index,
    );
    changeRequest({ columnMapping: { ...Object.fromEntries(otherEntries), [field]: index } });
  }

  return {
    ...response,
    problem,
    errorMessage,
    progress: isSending ? progress : null,
    isDryRun: request.dryRun,
    mapColumn,
    previewAgain: () => changeRequest({}),
    readAsWindows1250: () => changeRequest({ encoding: 'windows-1250' }),
    startImport: () => changeRequest({ dryRun: false }),
  };
}
