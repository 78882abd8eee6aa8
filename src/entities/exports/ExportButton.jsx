import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from './ExportSheet';
import { IconButton } from '../../components/IconButton';

/** @param {{ kind: 'documents' | 'companies' | 'contacts' | 'products' }} props */
export function ExportButton({ kind }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t(`exports.title.${kind}`)}
        onPress={() => setIsOpen(true)}
      />
      <ExportSheet kind={kind} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
