// Each audit must report the faults that it exists for, or a passing tour would prove nothing.
import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { findCutOffText } from './findCutOffText';
import { findInaccessibleControls } from './findInaccessibleControls';
import { findLowContrastText } from './findLowContrastText';

const PAGE_HEAD = `<!doctype html>
  <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
  <style>body { font: 16px/24px sans-serif }</style>`;

interface AuditCase {
  title: string;
  html: string;
  expected: unknown[];
}

function describeAudit(audit: (scope: Locator) => Promise<string[]>, cases: AuditCase[]) {
  for (const { title, html, expected } of cases) {
    test(`${audit.name} ${title}`, async ({ page }) => {
      await page.setContent(PAGE_HEAD + html);

      expect(await audit(page.locator('body'))).toEqual(expected);
    });
  }
}

test.use({ storageState: { cookies: [], origins: [] } });

describeAudit(findLowContrastText, [
  {
    title: 'applies a threshold of 4.5',
    html: '<p style="color: #767676">Above</p><p style="color: #777777">Below</p>',
    expected: ['"Below" has a contrast ratio of 4.48'],
  },
  {
    title: 'reports text on the light end of a gradient only',
    html: `<p style="display: flex; justify-content: space-between; color: white; background: linear-gradient(90deg, black, white)">
      <span>Dark end</span><span>Light end</span></p>`,
    expected: [expect.stringMatching(/^"Light end" has a contrast ratio of 1\.0/)],
  },
  {
    title: 'includes the opacity of ancestors',
    html: '<div style="opacity: 0.4"><p>Translucent</p></div>',
    expected: ['"Translucent" has a contrast ratio of 2.85'],
  },
  {
    title: 'measures a placeholder at the end of a scroll view',
    html: `<style>::placeholder { color: #999999 }</style>
      <div style="height: 300px; overflow: auto"><p style="height: 2000px">Top</p><input placeholder="Bottom"></div>`,
    expected: ['"Bottom" has a contrast ratio of 2.85'],
  },
  {
    title: 'reports covered text',
    html: '<p>Covered</p><div style="position: fixed; inset: 0; background: white"></div>',
    expected: ['"Covered" is covered or out of view'],
  },
]);

describeAudit(findInaccessibleControls, [
  {
    title: 'applies a minimum target of 44 points',
    html: '<button style="width: 44px; height: 44px">A</button><button style="width: 44px; height: 43px">B</button>',
    expected: ['"B" has a target of 44 × 43'],
  },
  {
    title: 'reports a missing role',
    html: '<div tabindex="0" style="height: 44px">Save</div>',
    expected: ['"Save" has no role'],
  },
  {
    title: 'reports a missing label',
    html: '<button style="width: 44px; height: 44px"></button>',
    expected: ['"<button>" has no label'],
  },
]);

describeAudit(findCutOffText, [
  {
    title: 'reports an ellipsis',
    html: '<p style="width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Einstellungen</p>',
    expected: ['"Einstellungen" is cut off'],
  },
  {
    title: 'reports a line limit that hides text',
    html: '<p style="width: 40px; overflow: clip; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2">eins zwei drei</p>',
    expected: ['"eins zwei drei" is cut off'],
  },
  {
    title: 'reports text below a fixed height unless it can be scrolled to',
    html: `<div style="height: 24px; overflow: auto"><br>Scrollable</div>
      <div style="height: 24px; overflow: hidden"><br>Clipped</div>`,
    expected: ['"Clipped" is cut off'],
  },
  {
    title: 'reports a placeholder that is wider than its field',
    html: '<input style="width: 60px" placeholder="Nach Namen suchen">',
    expected: ['"Nach Namen suchen" is cut off'],
  },
  {
    title: 'reports a word that wraps without a hyphen',
    html: '<p style="width: 80px; overflow-wrap: break-word">Musikinstrumente Sammler&shy;stücke</p>',
    expected: ['"Musikinstrumente" is split across lines'],
  },
]);
