import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, useToast } from '../../components';
import type { PlanContent } from '../../domain/plan';
import { serializePlan } from '../../domain/planFile';
import type { ShareResult } from '../../services/platform/FileAccess';
import { useStores } from '../../stores/StoresContext';

interface SharePlanMenuProps {
  plan: PlanContent;
  onClose(): void;
}

export function SharePlanMenu({ plan, onClose }: SharePlanMenuProps): ReactElement {
  const { t } = useTranslation();
  const { fileAccess } = useStores().services;
  const { showToast } = useToast();
  const json = serializePlan(plan);

  function reportFailure(sharing: Promise<ShareResult>): void {
    sharing.catch(() => showToast(t('plans.share.error'), 'danger'));
  }

  function shareFile(): Promise<ShareResult> {
    return fileAccess.shareFile({
      name: `splitline-${plan.type}-plan.json`,
      mimeType: 'application/json',
      write: append => append(json),
    });
  }

  return (
    <ActionMenu
      isVisible
      title={t('common.actions.share')}
      onClose={onClose}
      actions={[
        {
          label: t('plans.share.text'),
          icon: MessageSquareText,
          onPress: () => reportFailure(fileAccess.shareText(json)),
        },
        { label: t('plans.share.file'), icon: FileText, onPress: () => reportFailure(shareFile()) },
      ]}
    />
  );
}
