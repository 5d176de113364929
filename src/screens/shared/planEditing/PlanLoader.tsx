import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { EmptyState, QueryState, Screen } from '../../../components';
import { getPlan, type PlanToSave } from '../../../db/plans';
import type { SqlDatabase } from '../../../db/SqlDatabase';
import type { PlanContent } from '../../../domain/plan';
import { useDatabaseQuery } from '../../../stores/useDatabaseQuery';
import { getEnrolledProgress } from '../programme/useProgrammeProgress';

/** A saved plan, a programme session, or a new plan based on `template`. */
export interface PlanSource {
  planId?: string;
  programmeSessionId?: string;
  template?: PlanContent;
}

interface PlanLoaderProps<Content extends PlanContent> {
  source: PlanSource | undefined;
  /** The new plan that opens without a `source`; it also sets the type that the editor accepts. */
  defaultContent: Content;
  children(plan: PlanToSave & { content: Content }): ReactElement;
}

async function readPlan(
  database: SqlDatabase,
  { planId, programmeSessionId, template }: PlanSource,
  newPlan: PlanToSave,
): Promise<PlanToSave | null> {
  if (planId !== undefined) {
    return getPlan(database, planId);
  }
  if (programmeSessionId === undefined) {
    return { ...newPlan, content: template ?? newPlan.content };
  }
  const progress = await getEnrolledProgress(database, false);
  const entry = progress?.sessions.find(({ session }) => session.id === programmeSessionId);
  return entry
    ? { id: entry.planId ?? newPlan.id, content: entry.plan, sessionId: programmeSessionId }
    : null;
}

/** Reads the plan with which an editor opens. */
export function PlanLoader<Content extends PlanContent>({
  source = {},
  defaultContent,
  children,
}: PlanLoaderProps<Content>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [newPlanId] = useState(() => createUuid());
  // The key is unique to this editor, so that it never opens a cached, outdated plan.
  const query = useDatabaseQuery(['editorPlan', newPlanId, source], database =>
    readPlan(database, source, { id: newPlanId, content: defaultContent }),
  );
  const isAccepted = (content: PlanContent): content is Content =>
    content.type === defaultContent.type;

  if (query.data && isAccepted(query.data.content)) {
    return children({ ...query.data, content: query.data.content });
  }
  return (
    <Screen title={t(`plans.editor.${defaultContent.type}Title`)} onBack={navigation.goBack}>
      <QueryState query={query}>
        {() => <EmptyState icon={Trash} title={t('plans.missing')} />}
      </QueryState>
    </Screen>
  );
}
