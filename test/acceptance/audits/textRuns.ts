import type { JSHandle, Locator } from '@playwright/test';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A text node, or the value or placeholder of a field. It exists in the page only. */
export interface TextRun {
  element: HTMLElement;
  /** Null for a field. */
  node: Text | null;
  text: string;
  color: string;
  /** One box for each line, one em high, in viewport coordinates. A field reports its first line. */
  getLineBoxes(): Box[];
}

/** Collects the text in `scope`, including text that is scrolled out of view. */
export function collectTextRuns(scope: Locator): Promise<JSHandle<TextRun[]>> {
  return scope.evaluateHandle(root => {
    function createNodeRun(element: HTMLElement, node: Text): TextRun {
      const { color, fontSize } = getComputedStyle(element);
      // Spaces are left out, because one at the end of a line hangs outside its container.
      const ranges = [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range;
      });
      const getLineBoxes = () => {
        const boxesByTop = new Map<number, Box>();
        for (const { left, top, right, bottom, height } of ranges.flatMap(range => [
          ...range.getClientRects(),
        ])) {
          const leading = (height - parseFloat(fontSize)) / 2;
          const line = boxesByTop.get(top) ?? { left, right };
          boxesByTop.set(top, {
            left: Math.min(line.left, left),
            right: Math.max(line.right, right),
            top: top + leading,
            bottom: bottom - leading,
          });
        }
        return [...boxesByTop.values()];
      };
      return { element, node, text: node.data, color, getLineBoxes };
    }

    function createFieldRun(field: HTMLInputElement | HTMLTextAreaElement): TextRun {
      const style = getComputedStyle(field);
      const { color } = getComputedStyle(field, field.value ? null : '::placeholder');
      const getLineBoxes = () => {
        const rect = field.getBoundingClientRect();
        const top = rect.top + field.clientTop + parseFloat(style.paddingTop);
        const left = rect.left + field.clientLeft + parseFloat(style.paddingLeft);
        const right = rect.right - field.clientLeft - parseFloat(style.paddingRight);
        return [{ left, right, top, bottom: top + parseFloat(style.fontSize) }];
      };
      return {
        element: field,
        node: null,
        text: field.value || field.placeholder,
        color,
        getLineBoxes,
      };
    }

    function createRuns(element: HTMLElement): TextRun[] {
      if (element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement) {
        return [createFieldRun(element)];
      }
      const textNodes = [...element.childNodes].filter(node => node instanceof Text);
      return textNodes.map(node => createNodeRun(element, node));
    }

    // The navigator marks the screens behind the current one with `aria-hidden`.
    const runs = [...root.querySelectorAll<HTMLElement>('*')]
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .flatMap(createRuns)
      .filter(run => run.text.trim() !== '');
    if (runs.length === 0) {
      throw new Error('The audited scope contains no text');
    }
    return runs;
  });
}
