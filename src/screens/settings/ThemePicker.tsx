import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedText, Icon, Touchable } from '../../components';
import { THEME_NAMES, type ThemeName } from '../../domain/settings';
import { createThemedStyles, radii, spacing, ThemeProvider } from '../../theme';
import { ThemePreview } from './ThemePreview';

interface ThemePickerProps {
  value: ThemeName;
  onChange(value: ThemeName): void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.row}>
      {THEME_NAMES.map(themeName => {
        const isSelected = themeName === value;
        const name = t(`settings.themes.${themeName}`);
        return (
          <Touchable
            key={themeName}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            haptic="light"
            onPress={() => onChange(themeName)}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <ThemeProvider themeName={themeName}>
                <ThemePreview />
              </ThemeProvider>
              {isSelected && (
                <View style={styles.badge}>
                  <Icon icon={Check} size={14} color="onAccent" />
                </View>
              )}
            </View>
            <FittedText
              variant="captionStrong"
              align="center"
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {name}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  frame: { padding: 2, borderWidth: 2, borderRadius: radii.card, borderColor: colors.border },
  selectedFrame: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -7,
    end: -5,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
