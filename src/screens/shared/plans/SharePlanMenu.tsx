import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet, useToast } from '../../../components';
import type { PlanContent } from '../../../domain/plan';
import { serializePlan } from '../../../domain/planFile';
import type { ShareResult } from '../../../services/platform/FileAccess';
import { useStores } from '../../../stores/StoresContext';

interface SharePlanMenuProps {
  plan: PlanContent;
  onClose(): void;
}

export function SharePlanMenu({ plan, onClose }: SharePlanMenuProps): ReactElement {
  const { t } = useTranslation();
  const { fileAccess } = useStores().services;
  const { showToast } = useToast();
  const json = serializePlan(plan);

  // The sheet stays open meanwhile: iOS presents the share sheet from it, and dismisses both at once.
  function closeAfterSharing(sharing: Promise<ShareResult>): void {
    sharing.catch(() => showToast(t('plans.share.error'), 'danger')).finally(onClose);
  }

  function shareFile(): Promise<ShareResult> {
    return fileAccess.shareFile({
      name: `splitline-${plan.type}-plan.json`,
      mimeType: 'application/json',
      write: append => append(json),
    });
  }

  return (
    <Sheet isVisible title={t('common.actions.share')} onClose={onClose}>
      <View>
        <ListRow
          title={t('plans.share.text')}
          icon={MessageSquareText}
          trailing={null}
          onPress={() => closeAfterSharing(fileAccess.shareText(json))}
        />
        <ListRow
          title={t('plans.share.file')}
          icon={FileText}
          trailing={null}
          onPress={() => closeAfterSharing(shareFile())}
        />
      </View>
    </Sheet>
  );
}
