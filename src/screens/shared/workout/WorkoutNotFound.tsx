import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

export function WorkoutNotFound(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} tone="textSecondary" title={t('summary.notFound')} />;
}
