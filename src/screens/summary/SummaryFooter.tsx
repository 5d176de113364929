import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, IconButton } from '../../components';
import { spacing, useWindowClass } from '../../theme';

interface SummaryFooterProps {
  hasNote: boolean;
  onEditNote(): void;
  onExport(): void;
}

/** In a narrow window the note's button is an icon, because two labels would need two rows. */
export function SummaryFooter({ hasNote, onEditNote, onExport }: SummaryFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const noteProps = {
    label: t(hasNote ? 'summary.note.edit' : 'summary.note.add'),
    icon: Pencil,
    variant: 'secondary',
    onPress: onEditNote,
  } as const;
  const exportProps = { label: t('summary.export'), icon: Share, onPress: onExport };
  return isNarrow ? (
    <View style={styles.row}>
      <IconButton {...noteProps} />
      <Button {...exportProps} style={styles.fill} />
    </View>
  ) : (
    <ButtonRow>
      <Button {...noteProps} />
      <Button {...exportProps} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
