import type { JSHandle, Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { type Box, collectTextRuns, type TextRun } from './textRuns';

/** WCAG's AA level for body text, applied to large text too. */
const MIN_CONTRAST_RATIO = 4.5;
const HIDE_TEXT_STYLE = `*, ::placeholder {
  -webkit-text-fill-color: transparent !important;
  text-decoration-color: transparent !important;
}
::selection { background: transparent !important; }`;

type Rgb = [number, number, number];

interface TextSample {
  text: string;
  color: string;
  opacity: number;
  lineBoxes: Box[];
  isExposed: boolean;
}

function getLuminance(color: Rgb): number {
  const [red, green, blue] = color
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)) as Rgb;
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ color, opacity }: TextSample, background: Rgb): number {
  const channels = color.match(/[\d.]+/g)!.map(Number);
  const alpha = (channels[3] ?? 1) * opacity;
  const foreground = background.map(
    (channel, index) => channels[index]! * alpha + channel * (1 - alpha),
  ) as Rgb;
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Renders the viewport without text, and returns a function that lists the colors in a box. */
async function captureBackground(page: Page): Promise<(box: Box) => Rgb[]> {
  const screenshot = await page.screenshot({ style: HIDE_TEXT_STYLE, scale: 'css' });
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });

  return ({ left, top, right, bottom }) => {
    const colors = new Map<number, Rgb>();
    for (let y = Math.ceil(top); y < Math.floor(bottom); y += 1) {
      for (let x = Math.ceil(left); x < Math.floor(right); x += 1) {
        const offset = (y * info.width + x) * info.channels;
        colors.set(data.readUIntBE(offset, 3), [
          data[offset]!,
          data[offset + 1]!,
          data[offset + 2]!,
        ]);
      }
    }
    return [...colors.values()];
  };
}

/** Scrolls to the first pending run, then removes and returns it with every other run in view. */
function takeNextSamples(pendingRuns: JSHandle<Set<TextRun>>): Promise<TextSample[]> {
  return pendingRuns.evaluate(runs => {
    function isPainted(element: Element): boolean {
      const { backgroundColor, backgroundImage } = getComputedStyle(element);
      return backgroundColor !== 'rgba(0, 0, 0, 0)' || backgroundImage !== 'none';
    }

    function isTopmostAt(element: Element, x: number, y: number): boolean {
      const layers = document.elementsFromPoint(x, y);
      return layers.find(layer => layer === element || isPainted(layer)) === element;
    }

    function isExposed({ element, getLineBoxes }: TextRun): boolean {
      return getLineBoxes().every(({ left, top, right, bottom }) =>
        [left + 1, (left + right) / 2, right - 1].every(
          x => isTopmostAt(element, x, top) && isTopmostAt(element, x, bottom),
        ),
      );
    }

    function getOpacity(element: Element | null): number {
      return element
        ? Number(getComputedStyle(element).opacity) * getOpacity(element.parentElement)
        : 1;
    }

    // Hit testing would skip the elements that have `pointer-events: none`.
    const hitTestStyle = document.head.appendChild(document.createElement('style'));
    hitTestStyle.textContent = '@layer { * { pointer-events: auto !important; } }';

    const [firstRun] = runs;
    if (firstRun && !isExposed(firstRun)) {
      firstRun.element.scrollIntoView({ block: 'start', behavior: 'instant' });
    }
    const sampledRuns = [...runs].filter(run => run === firstRun || isExposed(run));
    sampledRuns.forEach(run => runs.delete(run));
    const samples = sampledRuns.map(run => ({
      text: run.text,
      color: run.color,
      opacity: getOpacity(run.element),
      lineBoxes: run.getLineBoxes(),
      isExposed: run !== firstRun || isExposed(run),
    }));
    hitTestStyle.remove();
    return samples;
  });
}

/**
 * Compares each text in `scope` with every rendered pixel behind it, so gradients, photos and
 * translucent layers are measured like plain backgrounds. As in WCAG, disabled controls are exempt.
 */
export async function findLowContrastText(scope: Locator): Promise<string[]> {
  const allRuns = await collectTextRuns(scope);
  const pendingRuns = await allRuns.evaluateHandle(
    runs => new Set(runs.filter(run => !run.element.closest('[aria-disabled="true"]'))),
  );

  const violations: string[] = [];
  while (await pendingRuns.evaluate(runs => runs.size > 0)) {
    const samples = await takeNextSamples(pendingRuns);
    const listBackgroundColors = await captureBackground(scope.page());
    for (const sample of samples) {
      if (!sample.isExposed) {
        violations.push(`"${sample.text}" is covered or out of view`);
        continue;
      }
      const backgrounds = sample.lineBoxes.flatMap(listBackgroundColors);
      const ratio = Math.min(...backgrounds.map(color => getContrastRatio(sample, color)));
      if (ratio < MIN_CONTRAST_RATIO) {
        violations.push(`"${sample.text}" has a contrast ratio of ${ratio.toFixed(2)}`);
      }
    }
  }
  return violations;
}
