import { ConfirmOutlet } from './ConfirmOutlet';
import { SheetBody } from './SheetBody';
import { SheetModal } from './SheetModal';

/**
 * `onClose` asks the owner to set `isOpen` to false. `onClosed` runs once the sheet is off screen.
 * With `isFullHeight` the children fill the sheet and do their own scrolling.
 */
export function Sheet({ actions, children, ...modalProps }) {
  return (
    <SheetModal {...modalProps}>
      <SheetBody actions={actions} isScrollable={!modalProps.isFullHeight}>
        {children}
      </SheetBody>
      <ConfirmOutlet isOpen={modalProps.isOpen} />
    </SheetModal>
  );
}
