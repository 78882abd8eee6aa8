import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetBody } from './SheetBody';
import { SheetModal } from './SheetModal';
import { Button } from '../Button';

/** Opens on mount, and calls `onAnswer` once it is off screen. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const isConfirmedRef = useRef(false);
  const closeSheet = () => setIsOpen(false);

  function handleConfirm() {
    isConfirmedRef.current = true;
    closeSheet();
  }

  const actions = (
    <>
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={closeSheet} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
    </>
  );
  return (
    <SheetModal
      isOpen={isOpen}
      onClose={closeSheet}
      onClosed={() => onAnswer(isConfirmedRef.current)}
      title={title}
      description={message}
    >
      <SheetBody actions={actions} />
    </SheetModal>
  );
}
