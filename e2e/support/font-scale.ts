import { test } from '@playwright/test';

/** A node of React's component tree. The DOM has no trace of the font scaling props. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** The system font scale that the running project emulates. */
export function getFontScale(): number {
  return test.info().project.metadata.fontScale ?? 1;
}

/** Runs in the page. Scales each text as a phone does, which react-native-web does not. */
export function scaleTexts(fontScale: number): void {
  function getMaxScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const selector = ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled])';
  const measured = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measured) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.dataset.scaled = '';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
