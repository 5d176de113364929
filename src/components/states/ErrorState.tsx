import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
    >
      <Button label={t('common.actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
