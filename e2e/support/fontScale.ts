import type { Page } from '@playwright/test';

/**
 * Scales text as a phone's text size setting does. Call it once, after the app has opened.
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from
 * the React tree.
 */
export function simulateFontScale(page: Page, fontScale: number) {
  return page.evaluate(systemScale => {
    const TEXT_SELECTOR = 'div[dir="auto"], h1, input, textarea';
    const scaledElements = new WeakSet<Element>();

    function getMaxScale(element: Element) {
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'))!;
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    function scaleNewText() {
      for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
        if (!scaledElements.has(element)) {
          scaledElements.add(element);
          const scale = Math.min(systemScale, getMaxScale(element));
          const { fontSize, lineHeight } = getComputedStyle(element);
          element.style.fontSize = `calc(${fontSize} * ${scale})`;
          element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        }
      }
    }

    new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
    scaleNewText();
    window.previewControls.reportFontScale(systemScale);
  }, fontScale);
}
