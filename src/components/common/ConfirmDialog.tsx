import { useTranslation } from 'react-i18next';
import { ButtonRow } from './ButtonRow';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
}

export const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) => {
  const { t } = useTranslation();
  const { isOpen, onClose } = dialogProps;

  const handleConfirm = () => {
    // The button stays on screen while the dialog fades out; a second tap must do nothing.
    if (isOpen) {
      onClose();
      onConfirm();
    }
  };

  return (
    <Dialog {...dialogProps}>
      <ButtonRow
        buttons={[
          { label: cancelLabel ?? t('actions.cancel'), variant: 'secondary', onPress: onClose },
          {
            label: confirmLabel,
            variant: isDestructive ? 'danger' : 'primary',
            onPress: handleConfirm,
          },
        ]}
      />
    </Dialog>
  );
};
