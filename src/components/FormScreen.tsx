import type { ReactElement } from 'react';
import { useIsOffline } from '@/hooks/useAppContext';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { UnsavedChangesGuard } from './AppDialog';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

export interface FormScreenProps extends Omit<ScreenFrameProps, 'footer' | 'isForm'> {
  /** Also disabled while the app is offline. */
  submitButton: ActionButtonProps;
  /** Asks before leaving, except while `submitButton` is busy, so a submission can close the screen. */
  hasChanges?: boolean;
}

/** Scrolling fields (`children`) above a submit button that stays clear of the keyboard. */
export function FormScreen({
  submitButton,
  hasChanges = false,
  children,
  ...frameProps
}: FormScreenProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <ScreenFrame
      {...frameProps}
      isForm
      footer={<ActionButton {...submitButton} isDisabled={isOffline || submitButton.isDisabled} />}
    >
      <ScrollContent isForm>{children}</ScrollContent>
      <UnsavedChangesGuard hasChanges={hasChanges && !submitButton.isBusy} />
    </ScreenFrame>
  );
}
