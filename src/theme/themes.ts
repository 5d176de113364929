import type { ThemeName } from '../domain/settings';

/** The colours that have a contrast of at least 4.5:1 on every surface of their theme. */
export const TONES = [
  'textPrimary',
  'textSecondary',
  'accent',
  'success',
  'danger',
  'warning',
] as const;
export type Tone = (typeof TONES)[number];

export type ForegroundColorName = Tone | 'onAccent' | 'onZoneFill';

export interface ThemeColors extends Record<ForegroundColorName, string> {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  scrim: string;
  /** Heart-rate zones 1 to 7, for text and lines. */
  zones: readonly string[];
  /** Heart-rate zones 1 to 7, for filled areas under `onZoneFill`. */
  zoneFills: readonly string[];
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: {
    isDark: true,
    colors: {
      background: '#151718',
      surface: '#1E2024',
      surfaceRaised: '#282B31',
      border: '#2F3238',
      scrim: '#0000008C',
      textPrimary: '#FFFFFF',
      textSecondary: '#A3A8AF',
      accent: '#8DC28A',
      onAccent: '#12170F',
      success: '#6FD08C',
      danger: '#F58078',
      warning: '#F0B830',
      zones: ['#9AA5B1', '#6FA8F5', '#4ECDC4', '#8DC28A', '#FACC15', '#F0925F', '#F5788E'],
      zoneFills: ['#9AA5B1', '#6FA8F5', '#4ECDC4', '#8DC28A', '#FACC15', '#F0925F', '#F5788E'],
      onZoneFill: '#12170F',
    },
  },
  night: {
    isDark: true,
    colors: {
      background: '#000000',
      surface: '#0E0D0C',
      surfaceRaised: '#1A1816',
      border: '#24211E',
      scrim: '#000000B8',
      textPrimary: '#EADFD0',
      textSecondary: '#A39685',
      accent: '#E0A458',
      onAccent: '#140D04',
      success: '#74BD80',
      danger: '#E8756C',
      warning: '#E0C058',
      zones: ['#939AA3', '#6699DE', '#48B8B0', '#80B07D', '#DDB61C', '#DB8657', '#E06F83'],
      zoneFills: ['#2E3339', '#1B3354', '#12413D', '#233F21', '#4D3F06', '#522A12', '#541C28'],
      onZoneFill: '#EADFD0',
    },
  },
  slate: {
    isDark: true,
    colors: {
      background: '#19232E',
      surface: '#22303E',
      surfaceRaised: '#2B3B4C',
      border: '#344454',
      scrim: '#060B10A3',
      textPrimary: '#F3F7FB',
      textSecondary: '#AEBCCB',
      accent: '#7CC4F0',
      onAccent: '#0B1822',
      success: '#7BDA9A',
      danger: '#FF9A92',
      warning: '#F5C451',
      zones: ['#AAB6C3', '#84B7FA', '#5AD6CD', '#9ACF97', '#FAD23A', '#F7A274', '#FC93A5'],
      zoneFills: ['#AAB6C3', '#84B7FA', '#5AD6CD', '#9ACF97', '#FAD23A', '#F7A274', '#FC93A5'],
      onZoneFill: '#12170F',
    },
  },
  light: {
    isDark: false,
    colors: {
      background: '#F3F4F1',
      surface: '#FFFFFF',
      surfaceRaised: '#E9EBE7',
      border: '#DFE2DD',
      scrim: '#15181A73',
      textPrimary: '#15181A',
      textSecondary: '#565C63',
      accent: '#2B6E3A',
      onAccent: '#FFFFFF',
      success: '#19703A',
      danger: '#B82C25',
      warning: '#845A00',
      zones: ['#57626E', '#1D5FC0', '#0A6F69', '#356F2F', '#7A6200', '#A8480F', '#B52448'],
      zoneFills: ['#9AA5B1', '#6FA8F5', '#4ECDC4', '#8DC28A', '#FACC15', '#F0925F', '#F5788E'],
      onZoneFill: '#12170F',
    },
  },
};
