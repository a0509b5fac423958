import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  /** Called on either answer. */
  onClose(): void;
}

/** Asks before something is lost. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose } = props;

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={[
        <Button key="cancel" label={cancelLabel} variant="outlined" onPress={onClose} />,
        <Button key="confirm" label={confirmLabel} variant="danger" onPress={confirm} testID="confirm" />,
      ]}
    >
      <Text>{message}</Text>
    </Dialog>
  );
}
