import type {Page} from '@playwright/test';

/** Returns the visible texts that overflow their parent or a clipping ancestor sideways, outside any horizontal scroll view. */
export const findClippedTexts = (page: Page) =>
  page.evaluate(() => {
    const TOLERANCE_PX = 1;

    const isClipped = element => {
      const textBounds = element.getBoundingClientRect();
      if (element.scrollWidth > element.clientWidth + TOLERANCE_PX) {
        return true;
      }
      for (
        let ancestor = element.parentElement;
        ancestor;
        ancestor = ancestor.parentElement
      ) {
        const {overflowX} = getComputedStyle(ancestor);
        if (overflowX === 'auto' || overflowX === 'scroll') {
          return false;
        }
        const {left, right} = ancestor.getBoundingClientRect();
        const isOutside =
          textBounds.left < left - TOLERANCE_PX ||
          textBounds.right > right + TOLERANCE_PX;
        if (
          isOutside &&
          (overflowX === 'hidden' ||
            ancestor === element.parentElement ||
            ancestor === document.body)
        ) {
          return true;
        }
      }
      return false;
    };

    // react-native-web gives every top-level `Text` element dir="auto".
    return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
      .filter(element => element.checkVisibility() && isClipped(element))
      .map(element => element.textContent);
  });
