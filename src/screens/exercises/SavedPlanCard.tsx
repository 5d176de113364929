import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { ActionMenu, ConfirmDialog, useToast } from '../../components';
import type { Plan } from '../../domain/plan';
import { MAX_NAME_LENGTH } from '../../domain/workout';
import { SharePlanMenu } from '../shared/plans/SharePlanMenu';
import { usePlanActions } from '../shared/plans/usePlanActions';
import { usePlanText } from '../shared/plans/usePlanText';
import { PlanCard } from './PlanCard';

interface SavedPlanCardProps {
  plan: Plan;
  onEdit(): void;
}

export function SavedPlanCard({ plan: { id, content }, onEdit }: SavedPlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { storePlan, removePlan, startPlan } = usePlanActions();
  const title = usePlanText().formatTitle(content);
  const [overlay, setOverlay] = useState<'menu' | 'share' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  async function duplicatePlan(): Promise<void> {
    // An unnamed copy stays unnamed, so that its title follows later edits.
    const copyName = content.name === '' ? '' : t('plans.copyName', { name: content.name });
    const name = copyName.length > MAX_NAME_LENGTH ? content.name : copyName;
    if (await storePlan({ id: createUuid(), content: { ...content, name } })) {
      showToast(t('plans.savedToast'));
    }
  }

  return (
    <>
      <PlanCard
        plan={content}
        onOpen={onEdit}
        onStart={() => startPlan(id, content)}
        onShowMenu={() => setOverlay('menu')}
      />
      <ActionMenu
        isVisible={overlay === 'menu'}
        title={title}
        onClose={closeOverlay}
        actions={[
          { label: t('common.actions.edit'), icon: Pencil, onPress: onEdit },
          { label: t('common.actions.duplicate'), icon: Copy, onPress: duplicatePlan },
          { label: t('common.actions.share'), icon: Share, onPress: () => setOverlay('share') },
          {
            label: t('common.actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'share' && <SharePlanMenu plan={content} onClose={closeOverlay} />}
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        isDestructive
        title={t('plans.deleteTitle', { name: title })}
        message={t('plans.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onCancel={closeOverlay}
        onConfirm={() => {
          closeOverlay();
          void removePlan(id);
        }}
      />
    </>
  );
}
