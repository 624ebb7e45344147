import type { Locator, Page } from '@playwright/test';
import type { Language } from '@tagworth/contract';
import { createI18n } from '../../../src/i18n';
import { getPhotoPath } from './scanApi';
import type { StorageEntry } from './storageEntries';

type Role = Parameters<Page['getByRole']>[0];
type Translate = (key: string, values?: Record<string, string | number>) => string;

/** Matches the name of a row or a card, which consists of `title` followed by its other text. */
export function matchTitle(title: string): RegExp {
  return new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Operates the app as a user does: by the roles and labels of its controls. */
export class AppDriver {
  readonly page: Page;
  readonly t: Translate;
  /** The open dialog or bottom sheet. */
  readonly dialog: Locator;

  constructor(page: Page, language: Language = 'en') {
    this.page = page;
    this.t = createI18n(language).t as Translate;
    this.dialog = page.getByRole('dialog');
  }

  getByRole(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Skips the screens that the navigator keeps mounted behind the current one. */
  getByText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', name).click();
  }

  async selectTab(name: string): Promise<void> {
    await this.getByRole('tab', name).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getByRole('textbox', label).fill(text);
  }

  async goBack(): Promise<void> {
    await this.pressButton(this.t('actions.back'));
  }

  /** Presses a control of the open dialog or sheet, and waits until that has closed. */
  async closeDialogWith(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.dialog.getByRole(role, { name, exact: true }).click();
    await this.dialog.waitFor({ state: 'detached' });
  }

  /** Picks from the photo library on a capture screen whose camera access is denied. */
  async choosePhoto(photoName: string): Promise<void> {
    // The button is replaced when the permission request settles.
    await this.getByRole('heading', this.t('scan:noCamera.denied.title')).waitFor();
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(this.t('scan:camera.choosePhoto')),
    ]);
    await fileChooser.setFiles(getPhotoPath(photoName));
  }

  async waitForItemScreen(): Promise<void> {
    await this.getByRole('button', this.t('item:writeListing')).waitFor();
  }

  /** Starts on any of the four main tabs, and ends on the new item's screen. */
  async scanPhoto(photoName: string): Promise<void> {
    await this.pressButton(this.t('tabs.Scan'));
    await this.choosePhoto(photoName);
    await this.waitForItemScreen();
  }

  async readListing(): Promise<{ title: string; description: string }> {
    const readField = (field: string) =>
      this.getByRole('textbox', this.t(`listing:fields.${field}`)).inputValue();
    return { title: await readField('title'), description: await readField('description') };
  }

  /** The app reads its records at start-up only. */
  async writeStorage(entries: StorageEntry[]): Promise<void> {
    await this.page.evaluate(
      newEntries => newEntries.forEach(({ name, value }) => localStorage.setItem(name, value)),
      entries,
    );
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }
}
