import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';

export function ExportFailureBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={t('files.export.failed')}
      message={t('files.errors.other')}
    />
  );
}
