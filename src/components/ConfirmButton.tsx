import { useState, type ReactElement } from 'react';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { ConfirmDialog, type ConfirmDialogProps } from './AppDialog';

interface ConfirmButtonProps extends Omit<ActionButtonProps, 'onPress'> {
  dialog: Pick<ConfirmDialogProps, 'title' | 'body' | 'confirmLabel' | 'cancelLabel'>;
  /** Called as the dialog closes. */
  onConfirm: () => void;
}

/** A button, destructive by default, that asks before it acts. */
export function ConfirmButton({
  dialog,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton variant="destructive" {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          {...dialog}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
