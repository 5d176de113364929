import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmDialog,
  FieldMessage,
  IconButton,
  TextEditSheet,
} from '../../../components';
import type { PlanContent } from '../../../domain/plan';
import { findPlanViolation } from '../../../domain/planLimits';
import { MAX_NAME_LENGTH } from '../../../domain/workout';
import { PlanHero } from '../plans/PlanHero';
import { SharePlanMenu } from '../plans/SharePlanMenu';
import { useLimitText } from '../plans/useLimitText';
import { usePlanText } from '../plans/usePlanText';
import { TwoPaneScreen } from '../TwoPaneScreen';
import type { PlanDraft } from './usePlanDraft';

interface PlanEditorFrameProps {
  draft: PlanDraft<PlanContent>;
  children: ReactNode;
}

/** What both editors have around their fields: the diagram, the name, Share, Save and Start. */
export function PlanEditorFrame({ draft, children }: PlanEditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTitle } = usePlanText();
  const { formatViolation } = useLimitText();
  const [overlay, setOverlay] = useState<'name' | 'share' | null>(null);
  const { content } = draft;
  const violation = findPlanViolation(content);
  const isInvalid = violation !== null;

  const shareButton = (
    <IconButton
      icon={Share}
      label={t('common.actions.share')}
      isDisabled={isInvalid}
      onPress={() => setOverlay('share')}
    />
  );
  const renameButton = (
    <IconButton
      icon={Pencil}
      label={t('common.actions.rename')}
      variant="text"
      onPress={() => setOverlay('name')}
    />
  );
  const footer = (
    <>
      {isInvalid && <FieldMessage error={formatViolation(violation)} align="center" />}
      <ButtonRow>
        <Button
          label={t('common.actions.save')}
          variant="secondary"
          isDisabled={isInvalid}
          onPress={draft.saveAndClose}
        />
        <Button
          label={t('common.actions.start')}
          icon={Play}
          isDisabled={isInvalid}
          onPress={draft.saveAndStart}
        />
      </ButtonRow>
    </>
  );

  return (
    <TwoPaneScreen
      title={t(`plans.editor.${content.type}Title`)}
      onBack={navigation.goBack}
      actions={shareButton}
      overview={<PlanHero plan={content} action={renameButton} />}
      footer={footer}
    >
      {children}
      <TextEditSheet
        isVisible={overlay === 'name'}
        title={t('common.actions.rename')}
        label={t('plans.editor.name')}
        initialValue={content.name}
        placeholder={formatTitle({ ...content, name: '' })}
        maxLength={MAX_NAME_LENGTH}
        onSave={name => draft.updateContent({ name })}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'share' && <SharePlanMenu plan={content} onClose={() => setOverlay(null)} />}
      <ConfirmDialog
        isVisible={draft.isConfirmingDiscard}
        isDestructive
        title={t('common.discardChanges')}
        confirmLabel={t('common.actions.discard')}
        cancelLabel={t('common.actions.keepEditing')}
        onConfirm={draft.discardEdits}
        onCancel={draft.keepEditing}
      />
    </TwoPaneScreen>
  );
}
