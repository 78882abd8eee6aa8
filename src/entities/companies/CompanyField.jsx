import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';

import { CompanySheet } from './CompanySheet';
import { PickerField } from '../../components/form/PickerField';
import { useRecord } from '../records/useRecord';

/**
 * A form field whose value is a company's id, or null. `fallbackName` names the initial company
 * when it is not in the cache. `onChange` runs after the user picks another company.
 */
export function CompanyField({ fallbackName, onChange, ...fieldProps }) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const { record: company, status } = useRecord('company', field.value);
  const [pickedCompany, setPickedCompany] = useState({ name: fallbackName });
  // The sheet sorts thousands of companies, so it mounts only when it first opens.
  const [sheetState, setSheetState] = useState('unmounted');

  // The server refuses the id of a deleted company, so validation must see the field as empty.
  const clearField = useEffectEvent(() => field.onChange(null));
  useEffect(() => {
    if (status === 'gone') clearField();
  }, [status]);

  function selectCompany(selectedCompany) {
    setPickedCompany(selectedCompany);
    field.onChange(selectedCompany.id);
    if (selectedCompany.id !== field.value) onChange?.();
  }

  return (
    <>
      <PickerField
        icon="business-outline"
        {...fieldProps}
        valueLabel={field.value && (company ?? pickedCompany).name}
        onPress={() => setSheetState('open')}
      />
      {sheetState !== 'unmounted' && (
        <CompanySheet
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
          title={fieldProps.label}
          selectedId={field.value}
          onSelect={selectCompany}
        />
      )}
    </>
  );
}
