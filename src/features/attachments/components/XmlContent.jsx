import { useTranslation } from 'react-i18next';

import { InvoiceView } from './InvoiceView';
import { ShareOnlyFile } from './ShareOnlyFile';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { DetailSkeleton } from '../../../components/states/DetailSkeleton';
import { useInvoiceFile } from '../hooks/useInvoiceFile';

export function XmlContent({ file, onShare }) {
  const { t } = useTranslation();
  const { invoice, problem } = useInvoiceFile(file);

  if (invoice) return <InvoiceView invoice={invoice} />;
  if (problem?.code === 'not_invoice') return <ShareOnlyFile onShare={onShare} />;
  if (problem) {
    const message = t(`invoices.problem.${problem.code}`, { field: problem.field });
    return <ShareOnlyFile isBroken message={message} onShare={onShare} />;
  }
  return (
    <ScrollContent>
      <DetailSkeleton />
    </ScrollContent>
  );
}
