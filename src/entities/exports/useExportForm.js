import { isPeriodRequired, validateExport } from '@parafa/domain/exports';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { resolvePeriod } from './resolvePeriod';
import { findRejection } from '../../api/problems';
import { useSync } from '../../session/SessionContext';
import { useToday } from '../records/useToday';
import { describeProblem } from '../saves/describeFailure';
import { showFieldErrors } from '../saves/fieldErrors';

/**
 * The options of an export, and its download. `onDownloaded` receives the file. `notice` holds the
 * `Notice` props for an attempt that gave none. Unmounting cancels the download.
 */
export function useExportForm({ kind, preset = 'this_month', onDownloaded }) {
  const { t, i18n } = useTranslation();
  const sync = useSync();
  const today = useToday();
  const form = useForm({
    defaultValues: { format: 'xlsx', preset, ...resolvePeriod({ preset }, today) },
  });
  const [notice, setNotice] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setNotice(null),
      }),
    [form],
  );

  function cancelExport() {
    controllerRef.current?.abort();
    setNotice(null);
  }

  async function downloadFile(values) {
    const period = isPeriodRequired(kind) ? resolvePeriod(values, today) : {};
    const request = { kind, format: values.format, language: i18n.language, ...period };
    const errors = validateExport(request);
    if (errors.length > 0) return showFieldErrors(form, errors);

    cancelExport();
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      const file = await sync.downloadExport(request, controller);
      if (controller.signal.aborted) return;
      if (file) onDownloaded(file);
      else setNotice({ tone: 'info', message: t(`exports.empty.${kind}`) });
    } catch (error) {
      if (controller.signal.aborted) return;
      const problem = findRejection(error);
      setNotice({
        tone: 'danger',
        message: problem ? describeProblem(t, problem) : t('exports.failed'),
      });
    }
  }

  return {
    control: form.control,
    startExport: () => form.handleSubmit(downloadFile)(),
    cancelExport,
    isDownloading: form.formState.isSubmitting,
    notice,
  };
}
