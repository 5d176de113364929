import { THEME_NAMES } from '../../domain/settings';
import { THEMES, TONES } from '../themes';
import { TINT_OPACITIES } from '../tint';

const MIN_CONTRAST = 4.5;

function parseChannels(color: string) {
  return [1, 3, 5].map(start => parseInt(color.slice(start, start + 2), 16) / 255);
}

function computeLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of `text` on `surface`, under an optional tint. */
function computeContrast(text: string, surface: string, tint = surface, tintOpacity = 0) {
  const tintChannels = parseChannels(tint);
  const background = parseChannels(surface).map(
    (value, index) => value + (tintChannels[index] - value) * tintOpacity,
  );
  const luminances = [computeLuminance(parseChannels(text)), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('the %s theme', themeName => {
  const { colors } = THEMES[themeName];

  it('has readable text and zone colours on every surface', () => {
    const textColors = [...TONES.map(tone => colors[tone]), ...colors.zones];
    const failures = [colors.background, colors.surface, colors.surfaceRaised].flatMap(surface =>
      textColors
        .filter(text => computeContrast(text, surface) < MIN_CONTRAST)
        .map(text => `${text} on ${surface}`),
    );
    expect(failures).toEqual([]);
  });

  it('has readable text on a tinted surface', () => {
    const stateTones = ['accent', 'success', 'danger', 'warning', 'textSecondary'] as const;
    const failures = [colors.background, colors.surface].flatMap(surface =>
      stateTones.flatMap(tone =>
        [colors[tone], colors.textSecondary]
          .filter(
            text =>
              computeContrast(text, surface, colors[tone], TINT_OPACITIES.fill) < MIN_CONTRAST,
          )
          .map(text => `${text} on ${tone} over ${surface}`),
      ),
    );
    expect(failures).toEqual([]);
  });

  it('has readable text on the accent', () => {
    expect(computeContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('has readable text on every zone fill', () => {
    expect(
      colors.zoneFills.filter(fill => computeContrast(colors.onZoneFill, fill) < MIN_CONTRAST),
    ).toEqual([]);
  });

  it('has readable text on the strongest part of the hero gradient', () => {
    const contrast = computeContrast(
      colors.textPrimary,
      colors.surface,
      colors.accent,
      TINT_OPACITIES.hero,
    );
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
