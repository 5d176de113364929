import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import type { PlanToSave } from '../../../db/plans';
import type { PlanContent } from '../../../domain/plan';
import { usePlanActions } from '../plans/usePlanActions';

export interface PlanDraft<Content extends PlanContent> {
  content: Content;
  updateContent(changes: Partial<Content>): void;
  saveAndClose(): Promise<void>;
  saveAndStart(): Promise<void>;
  /** True while a navigation away from unsaved edits awaits the user's answer. */
  isConfirmingDiscard: boolean;
  discardEdits(): void;
  keepEditing(): void;
}

export function usePlanDraft<Content extends PlanContent>(
  initialPlan: PlanToSave & { content: Content },
): PlanDraft<Content> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { storePlan, startPlan } = usePlanActions();
  const [{ id, sessionId }] = useState(initialPlan);
  const [content, setContent] = useState<Content>(initialPlan.content);
  const [savedContent, setSavedContent] = useState(content);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  const hasEdits = JSON.stringify(content) !== JSON.stringify(savedContent);
  usePreventRemove(hasEdits, ({ data }) => setBlockedAction(data.action));

  // Going back waits for the render in which `hasEdits` is false; earlier it would be prevented.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  async function saveDraft(): Promise<boolean> {
    const isSaved = await storePlan({ id, sessionId, content });
    if (isSaved) {
      setSavedContent(content);
    }
    return isSaved;
  }

  return {
    content,
    updateContent: changes => setContent(current => ({ ...current, ...changes })),
    saveAndClose: async () => {
      if (await saveDraft()) {
        showToast(t('plans.savedToast'));
        setIsClosing(true);
      }
    },
    saveAndStart: async () => {
      if (await saveDraft()) {
        startPlan(id, content);
      }
    },
    isConfirmingDiscard: blockedAction !== null,
    discardEdits: () => {
      setBlockedAction(null);
      if (blockedAction !== null) {
        navigation.dispatch(blockedAction);
      }
    },
    keepEditing: () => setBlockedAction(null),
  };
}
