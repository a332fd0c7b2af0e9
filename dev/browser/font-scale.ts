import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  /** A tag name for a DOM element. */
  type: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** react-native-web drops `maxFontSizeMultiplier`, so read it from the components above `element`. */
function getMaxFontScale(element: HTMLElement): number {
  const elementFiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1] as Fiber | undefined;
  for (
    let fiber = elementFiber?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxFontScale) return maxFontScale;
  }
  return 1;
}

/** Approximates the phone's text size setting, which a browser does not report or apply. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  const addEventListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.addEventListener = (type, listener) =>
    addEventListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxFontScale(element));
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight =
        lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
