import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, FittedText, IconButton } from '../../components';
import type { PlanContent } from '../../domain/plan';
import { sizes, spacing } from '../../theme';
import { joinFacts } from '../shared/joinFacts';
import { PlanDiagram } from '../shared/plans/PlanDiagram';
import { usePlanText } from '../shared/plans/usePlanText';

interface PlanCardProps {
  plan: PlanContent;
  onOpen(): void;
  onStart(): void;
  onShowMenu?(): void;
}

export function PlanCard({ plan, onOpen, onStart, onShowMenu }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTitle, formatFacts } = usePlanText();
  const name = formatTitle(plan);
  const facts = formatFacts(plan);
  const actionsWidth = (onShowMenu ? 2 : 1) * sizes.touchTarget;
  // The card is itself a button, so the other buttons are laid over it and not nested in it.
  return (
    <View>
      <Card aria-label={joinFacts([name, facts])} onPress={onOpen} style={styles.card}>
        <View style={[styles.text, { marginEnd: actionsWidth }]}>
          <FittedText variant="heading">{name}</FittedText>
          <AppText variant="caption" color="textSecondary">
            {facts}
          </AppText>
        </View>
        <PlanDiagram plan={plan} profileHeight={32} />
      </Card>
      <View style={styles.actions}>
        {onShowMenu && (
          <IconButton icon={Ellipsis} label={t('plans.moreNamed', { name })} onPress={onShowMenu} />
        )}
        <IconButton
          icon={Play}
          label={t('plans.startNamed', { name })}
          variant="primary"
          haptic="medium"
          onPress={onStart}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  text: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  actions: { position: 'absolute', top: spacing.md, end: spacing.md, flexDirection: 'row' },
});
