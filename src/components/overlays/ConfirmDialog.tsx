import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <ButtonRow>
      <Button
        label={cancelLabel ?? t('common.actions.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel} footer={buttons}>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
    </Sheet>
  );
}
