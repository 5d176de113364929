import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmDialog, ListCard, ListRow, SectionLabel } from '../../components';
import { findSession } from '../../data/programmes';
import type { PlanToSave } from '../../db/plans';
import type { Interval } from '../../domain/exercise';
import { hasEqualRepeats, repeatInterval, type IntervalPlanContent } from '../../domain/plan';
import { getMaxIntervalCount } from '../../domain/planLimits';
import { PlanEditorFrame } from '../shared/planEditing/PlanEditorFrame';
import { usePlanDraft } from '../shared/planEditing/usePlanDraft';
import { EasyStepRow } from './EasyStepRow';
import { EqualRepeatsFields } from './EqualRepeatsFields';
import { IntervalList } from './IntervalList';
import { PyramidSheet } from './PyramidSheet';

interface IntervalEditorProps {
  initialPlan: PlanToSave & { content: IntervalPlanContent };
}

export function IntervalEditor({ initialPlan }: IntervalEditorProps): ReactElement {
  const { t } = useTranslation();
  const draft = usePlanDraft<IntervalPlanContent>(initialPlan);
  const { warmup, intervals, cooldown } = draft.content;
  const [isEditingEach, setIsEditingEach] = useState(!hasEqualRepeats(intervals));
  const [overlay, setOverlay] = useState<'pyramid' | 'equalRepeats' | null>(null);
  const session = findSession(initialPlan.sessionId);
  const IntervalsEditor = isEditingEach ? IntervalList : EqualRepeatsFields;

  function applyPyramid(pyramid: Interval[]): void {
    draft.updateContent({ intervals: pyramid });
    setIsEditingEach(true);
    setOverlay(null);
  }

  function applyEqualRepeats(): void {
    draft.updateContent({ intervals: repeatInterval(intervals[0], intervals.length) });
    setIsEditingEach(false);
    setOverlay(null);
  }

  function toggleMode(): void {
    if (hasEqualRepeats(intervals)) {
      setIsEditingEach(!isEditingEach);
    } else {
      setOverlay('equalRepeats');
    }
  }

  return (
    <PlanEditorFrame draft={draft}>
      {session && (
        <Banner
          tone="accent"
          icon={Lightbulb}
          title={t(`programme.intensities.${session.intensity}`)}
          message={t(`programme.purposes.${session.purpose}`)}
        />
      )}
      <ListCard>
        <EasyStepRow
          label={t('common.roles.warmup')}
          goal={warmup}
          onChange={goal => draft.updateContent({ warmup: goal })}
        />
        <EasyStepRow
          label={t('common.roles.cooldown')}
          goal={cooldown}
          onChange={goal => draft.updateContent({ cooldown: goal })}
        />
      </ListCard>
      <SectionLabel title={t('common.titles.intervals')} />
      <IntervalsEditor
        intervals={intervals}
        maxCount={getMaxIntervalCount(draft.content)}
        onChange={nextIntervals => draft.updateContent({ intervals: nextIntervals })}
      />
      <ListCard>
        <ListRow
          title={t(isEditingEach ? 'plans.editor.equalRepeats' : 'plans.editor.editEach')}
          tone="accent"
          onPress={toggleMode}
        />
        <ListRow
          title={t('plans.editor.pyramid')}
          tone="accent"
          onPress={() => setOverlay('pyramid')}
        />
      </ListCard>
      {overlay === 'pyramid' && (
        <PyramidSheet
          plan={draft.content}
          onApply={applyPyramid}
          onClose={() => setOverlay(null)}
        />
      )}
      <ConfirmDialog
        isVisible={overlay === 'equalRepeats'}
        title={t('plans.editor.equalRepeats')}
        message={t('plans.editor.equalRepeatsMessage')}
        confirmLabel={t('plans.editor.equalRepeats')}
        onConfirm={applyEqualRepeats}
        onCancel={() => setOverlay(null)}
      />
    </PlanEditorFrame>
  );
}
