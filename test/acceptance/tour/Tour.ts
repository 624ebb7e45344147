import { expect, type Locator, type Page, test } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';

/** Resolves to one message for each violation in `scope`. */
export type Audit = (scope: Locator) => Promise<string[]>;

const STABLE_FRAME_COUNT = 4;
/** Longer than any snackbar is shown. */
const CLOCK_STEP_MS = 60_000;

async function waitForStableLayout(page: Page): Promise<void> {
  const state = await page.evaluateHandle(() => ({ layout: '', frameCount: 0 }));
  await page.waitForFunction(
    ([previous, minFrameCount]) => {
      const layout = [...document.querySelectorAll('div')]
        .map(element => [element.getBoundingClientRect().top, getComputedStyle(element).opacity])
        .join();
      previous.frameCount = layout === previous.layout ? previous.frameCount + 1 : 0;
      previous.layout = layout;
      return previous.frameCount >= minFrameCount && document.fonts.status === 'loaded';
    },
    [state, STABLE_FRAME_COUNT] as const,
  );
}

/** Runs `audits` at each stop of a tour. A violation fails the test without ending the tour. */
export class Tour {
  private readonly app: AppDriver;
  private readonly audits: Audit[];

  constructor(app: AppDriver, audits: Audit[]) {
    this.app = app;
    this.audits = audits;
  }

  /** Waits for `expectedText`, which proves that the screen is open and has loaded. */
  async auditScreen(name: string, expectedText: string | RegExp): Promise<void> {
    await this.app.getByText(expectedText).first().waitFor();
    await this.auditScope(name, this.app.page.getByRole('main'));
  }

  async auditDialog(name: string): Promise<void> {
    await this.auditScope(name, this.app.dialog);
  }

  /** Presses a button with the clock paused, so that its snackbar stays during the audits. */
  async auditSnackbar(name: string, buttonName: string, expectedText: string): Promise<void> {
    const { page } = this.app;
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + CLOCK_STEP_MS);
    await this.app.pressButton(buttonName);
    await this.auditScope(name, this.getSnackbar(expectedText));
    await page.clock.resume();
    await this.expireSnackbar(expectedText);
  }

  /** Call it after an action that shows a snackbar, which would cover the text of the next stop. */
  async expireSnackbar(text?: string): Promise<void> {
    await this.app.page.clock.fastForward(CLOCK_STEP_MS);
    await this.getSnackbar(text).waitFor({ state: 'detached' });
  }

  private getSnackbar(text?: string): Locator {
    return this.app.page.getByRole('alert').filter({ hasText: text });
  }

  private async auditScope(name: string, scope: Locator): Promise<void> {
    const { page } = this.app;
    await scope.waitFor();
    await waitForStableLayout(page);

    const violations: string[] = [];
    for (const audit of this.audits) {
      violations.push(...(await audit(scope)));
    }
    if (violations.length > 0) {
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    }
    expect.soft(violations, name).toEqual([]);
  }
}
