import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  /** Without it the header is that of a root screen, with a larger title. */
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.actions.back')}
          onPress={onBack}
          isDirectional
        />
      )}
      <AppText
        variant={onBack ? 'title' : 'display'}
        role="heading"
        numberOfLines={2}
        style={onBack ? styles.title : styles.rootTitle}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  rootTitle: { flexGrow: 1 },
});
