import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState } from '../../../components';

interface EmptyPageProps {
  onAddTile(): void;
}

export function EmptyPage({ onAddTile }: EmptyPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={LayoutGrid}
        title={t('live.editor.emptyTitle')}
        message={t('live.editor.emptyMessage')}
      >
        <Button icon={Plus} label={t('live.editor.addTile')} onPress={onAddTile} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
