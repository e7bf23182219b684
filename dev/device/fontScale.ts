import type { TextProps } from 'react-native';

import { Dimensions } from 'react-native';

/** react-native-web gives every outermost `Text` a `dir` attribute. */
const TEXT_SELECTOR = '[dir="auto"], input, select, textarea';
const SCALED_ATTRIBUTE = 'data-scaled-text';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

let fontScale = 1;

/** react-native-web drops the scaling props, so they are read from the components that rendered `element`. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  );
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

/** Sets the custom properties that preview.css applies to scaled text. */
function scaleText(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) {
    return;
  }
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--line-height',
      `calc(${lineHeight} * ${scale})`,
    );
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

const observer = new MutationObserver(scaleText);

// This listener precedes the app's, and react-native-web resets `fontScale` at each resize.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Emulates the system's text size setting, which a browser lacks. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  if (scale === 1) {
    observer.disconnect();
  } else {
    observer.observe(document.body, { childList: true, subtree: true });
  }
  scaleText();
  visualViewport?.dispatchEvent(new Event('resize'));
}
