import { hasFinancialFields } from '@parafa/domain/documents';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InvoiceFillNotices } from './InvoiceFillNotices';
import { PaymentFields } from './PaymentFields';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { AttachmentsField } from '../../../entities/attachments/AttachmentsField';
import { CompanyField } from '../../../entities/companies/CompanyField';
import { useTypeOptions } from '../../../entities/documents/useTypeOptions';
import { TemplateField } from '../../../entities/processes/TemplateField';
import { UserField } from '../../../entities/users/UserField';

function MetadataFields({ control, type, isDraft, counterpartyName }) {
  const { t } = useTranslation();
  // Without their icons, the chips fit two to a line on a narrow phone.
  const typeOptions = useTypeOptions().map(({ value, label }) => ({ value, label }));
  return (
    <FormSection>
      <TextField
        control={control}
        name="title"
        label={t('documents.field.title')}
        placeholder={t('documents.form.titlePlaceholder')}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('documents.field.type')}
        hint={isDraft ? undefined : t('documents.form.typeFixedHint')}
        options={typeOptions.filter(option => isDraft || option.value === type)}
      />
      <CompanyField
        control={control}
        name="counterpartyId"
        label={t('documents.field.counterparty')}
        placeholder={t('documents.form.optional')}
        fallbackName={counterpartyName}
        isClearable
      />
      <UserField
        control={control}
        name="addresseeId"
        label={t('documents.field.addressee')}
        placeholder={t('documents.form.optional')}
        hint={t('documents.form.addresseeHint')}
        isClearable
      />
      <DateField control={control} name="docDate" label={t('documents.field.docDate')} />
      <TextField
        control={control}
        name="description"
        label={t('documents.field.description')}
        placeholder={t('documents.form.optional')}
        multiline
      />
    </FormSection>
  );
}

/** A new document counts as a draft. */
export function DocumentFields({ control, isDraft, counterpartyName, invoiceFill }) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const canBeInvoice = isDraft || type === 'invoice';
  return (
    <>
      <FormSection>
        <AttachmentsField
          control={control}
          name="attachments"
          label={t('documents.field.attachments')}
          canRemove={isDraft}
          onAdd={canBeInvoice ? invoiceFill.fillFromFiles : undefined}
        />
        <InvoiceFillNotices invoiceFill={invoiceFill} />
      </FormSection>
      <MetadataFields
        control={control}
        type={type}
        isDraft={isDraft}
        counterpartyName={counterpartyName}
      />
      {hasFinancialFields(type) && <PaymentFields control={control} />}
      <FormSection>
        <TemplateField
          control={control}
          name="templateId"
          label={t('documents.field.template')}
          targetType="document"
          documentType={type}
        />
      </FormSection>
    </>
  );
}
