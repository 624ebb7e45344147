import type { Locator } from '@playwright/test';
import { type Box, collectTextRuns, type TextRun } from './textRuns';

/** Finds text that is clipped, ends in an ellipsis, overflows its background or wraps mid-word. */
export async function findCutOffText(scope: Locator): Promise<string[]> {
  const textRuns = await collectTextRuns(scope);

  return textRuns.evaluate(runs => {
    const TOLERANCE_PX = 1;
    const TRANSPARENT = 'rgba(0, 0, 0, 0)';

    function exceedsAncestors(box: Box, element: Element | null, canScroll = false): boolean {
      if (!element) {
        return false;
      }
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(element);
      const bounds = element.getBoundingClientRect();
      const isBoundary = overflowX !== 'visible' || backgroundColor !== TRANSPARENT;
      const isScrollable = canScroll || overflowY === 'auto' || overflowY === 'scroll';
      const excessX = Math.max(bounds.left - box.left, box.right - bounds.right);
      const excessY = isScrollable ? 0 : Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      return (
        (isBoundary && Math.max(excessX, excessY) > TOLERANCE_PX) ||
        exceedsAncestors(box, element.parentElement, isScrollable)
      );
    }

    function exceedsField({ element, text, getLineBoxes }: TextRun): boolean {
      if (element instanceof HTMLTextAreaElement) {
        return element.scrollHeight - element.clientHeight > TOLERANCE_PX;
      }
      // `scrollWidth` ignores a placeholder, so the text is measured on a canvas.
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      const { fontSize, fontFamily } = getComputedStyle(element);
      context.font = `${fontSize} ${fontFamily}`;
      const { width } = context.measureText(text);
      return getLineBoxes().some(({ left, right }) => width - (right - left) > TOLERANCE_PX);
    }

    // Japanese wraps between any two characters, so only Latin words and numbers count.
    function findSplitWords(node: Text): string[] {
      const getLineTop = (index: number) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        // After a soft hyphen, the first rectangle is the hyphen on the previous line.
        return [...range.getClientRects()].at(-1)?.top;
      };
      return [...node.data.matchAll(/\p{Script=Latin}+|\d[\d.,]*\d/gu)]
        .filter(({ 0: word, index }) => getLineTop(index) !== getLineTop(index + word.length - 1))
        .map(([word]) => word);
    }

    return runs.flatMap(run => {
      const { element, node, text } = run;
      if (
        run.getLineBoxes().some(box => exceedsAncestors(box, element)) ||
        (!node && exceedsField(run))
      ) {
        return [`"${text}" is cut off`];
      }
      return node ? findSplitWords(node).map(word => `"${word}" is split across lines`) : [];
    });
  });
}
