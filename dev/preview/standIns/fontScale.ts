import { Dimensions, Text, TextInput, type TextProps } from 'react-native';
import { findComponentProps } from '../componentProps';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight', 'letterSpacing'] as const;

function getMultiplier(element: Element, fontScale: number): number {
  const props =
    findComponentProps<TextProps>(element, Text) ??
    findComponentProps<TextProps>(element, TextInput);
  if (props === null || props.allowFontScaling === false) {
    return 1;
  }
  return Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
}

function getScaledStyle(element: Element, multiplier: number): Keyframe {
  const style = getComputedStyle(element);
  return Object.fromEntries(
    SCALED_PROPERTIES.filter(name => style[name] !== 'normal').map(name => [
      name,
      `${parseFloat(style[name]) * multiplier}px`,
    ]),
  );
}

/**
 * Stands in for the phone's text size setting, which react-native-web ignores. The returned function
 * scales text at once; `useWindowDimensions` reports the scale from the next resize of the window.
 */
export function createFontScaleSetter(): (scale: number) => void {
  let fontScale = 1;
  // A finished animation overrides a style without changing the attributes that React owns.
  let overrides: Animation[] = [];

  function scaleTexts(): void {
    overrides.forEach(override => override.cancel());
    overrides = [...document.body.querySelectorAll('*')]
      .map(element => ({ element, multiplier: getMultiplier(element, fontScale) }))
      .filter(({ multiplier }) => multiplier !== 1)
      .map(({ element, multiplier }) => ({ element, style: getScaledStyle(element, multiplier) }))
      .map(({ element, style }) => element.animate([style], { fill: 'forwards' }));
  }

  const observer = new MutationObserver(scaleTexts);
  Dimensions.addEventListener('change', () =>
    Object.assign(Dimensions.get('window'), { fontScale }),
  );

  return scale => {
    if (scale === fontScale) {
      return;
    }
    fontScale = scale;
    scaleTexts();
    if (scale === 1) {
      observer.disconnect();
    } else {
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    }
  };
}
