import type { Page } from '@playwright/test';

/** The largest standard text size of iOS. */
const LARGE_FONT_SCALE = 1.35;

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. An animation overrides a style without changing the attribute that React owns. */
function scaleTexts(fontScale: number): Animation[] {
  // react-native-web drops maxFontSizeMultiplier, so only the React fiber has it.
  function findScaleLimit(element: Element): number {
    let fiber: Fiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber$'),
    )?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
  }

  // Nested text inherits its size, so every size is read before any is changed.
  const texts = Array.from(
    document.querySelectorAll('[dir="auto"], [dir="auto"] span'),
    element => {
      const scale = Math.min(fontScale, findScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      const keyframe = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      };
      return { element, keyframe };
    },
  );
  return texts.map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
}

/** Saves the page as a phone with large system text draws it, then restores the text size. */
export async function saveLargeTextScreenshot(page: Page, path: string): Promise<void> {
  const animations = await page.evaluateHandle(scaleTexts, LARGE_FONT_SCALE);
  await page.screenshot({ path });
  await animations.evaluate(items => items.forEach(animation => animation.cancel()));
}
