import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';

interface FailureScreenProps {
  cause: 'storage' | 'newerData' | 'render';
  onRetry(): void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
      >
        <Button label={t('common.actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
