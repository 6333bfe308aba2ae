import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';

export interface Credentials {
  email: string;
  password: string;
}

/** The office in a browser of its own, driven by what a person sees: labels, roles and text. */
export class Office {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  /** Loads an address under /office, such as `/jobs`. */
  async visit(path: string): Promise<void> {
    await this.page.goto(`${this.url}/office${path}`);
  }

  async openJob(id: string): Promise<void> {
    await this.visit(`/jobs/${id}`);
    await this.section('History').waitFor();
  }

  menuItem(label: string): Locator {
    return this.page.getByRole('navigation').getByRole('link', { name: label });
  }

  /** The page, or the dialog in front of it. */
  get front(): Locator {
    return this.page.locator('main, [role=dialog], [role=alertdialog]').last();
  }

  get dialogs(): Locator {
    return this.page.locator('[role=dialog], [role=alertdialog]');
  }

  /** A card of a page, such as `Products` or `Needs review`, or a column of the board. */
  section(title: string): Locator {
    return this.page.getByRole('region', { name: title, exact: true });
  }

  row(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  button(name: string, within = this.front): Locator {
    return within.getByRole('button', { name, exact: true });
  }

  field(label: string, within = this.front): Locator {
    return within.getByLabel(label, { exact: true });
  }

  async press(name: string, within?: Locator): Promise<void> {
    await this.button(name, within).click();
  }

  /** Presses a dialog's button, and waits for that dialog to close. */
  async finish(name = 'Save'): Promise<void> {
    const dialog = await this.dialogs.last().elementHandle();
    await this.press(name);
    await this.page.waitForFunction((element) => !element?.isConnected, dialog);
  }

  async fill(values: Record<string, string>, within?: Locator): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label, within).fill(value);
  }

  /** Types into a picker, and chooses the option that has that text. */
  async pick(label: string, text: string): Promise<void> {
    await this.front.getByRole('combobox', { name: label }).fill(text);
    await this.page.getByRole('option', { name: text }).click();
  }

  async select(label: string, option: string, within = this.front): Promise<void> {
    await within.getByRole('combobox', { name: label }).click();
    await this.page.getByRole('option', { name: option, exact: true }).click();
    await this.page.getByRole('listbox').waitFor({ state: 'detached' });
  }

  /** Waits for a field to be marked as wrong, and gives the message beside it. */
  async problemWith(label: string, within = this.front): Promise<string> {
    const field = this.field(label, within).and(this.page.locator('[aria-invalid=true]'));
    return this.page.locator(`[id="${await field.getAttribute('aria-describedby')}"]`).innerText();
  }

  async sees(text: string | RegExp, within: Locator | Page = this.page): Promise<void> {
    await within.getByText(text).first().waitFor();
  }

  /** A card's text on one line. */
  async textOf(title: string): Promise<string> {
    return (await this.section(title).innerText()).replace(/\s+/g, ' ');
  }

  /** Waits for a photo or signature to be drawn, and gives its width in pixels. */
  async imageWidth(name: string, within = this.front): Promise<number> {
    return within.getByRole('img', { name }).evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return image.naturalWidth;
    });
  }

  /** Comes back to the tab, which refreshes the page without waiting for its next poll. */
  async refocus(): Promise<void> {
    await this.page.evaluate(() => window.dispatchEvent(new Event('focus')));
  }

  /** Does something that opens another tab of the office, and gives that tab. */
  async inNewTab(open: () => Promise<unknown>): Promise<Office> {
    const [page] = await Promise.all([this.page.context().waitForEvent('page'), open()]);
    return new Office(page, this.url);
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.fill({ 'E-mail': email, Password: password });
    await this.press('Sign in');
  }

  /** Decides the late work of the job that is open. */
  async review(decision: 'Accept' | 'Dismiss' | 'Mark as reviewed'): Promise<void> {
    await this.press(decision, this.section('Needs review'));
    await this.finish(decision);
    await this.section('Needs review').waitFor({ state: 'detached' });
  }
}

/** Opens the office, and signs in if a person is given. The browser is far from South Africa on purpose. */
export async function openOffice(
  { browser, url }: { browser: Browser; url: string },
  person?: Credentials,
  options: BrowserContextOptions = {},
): Promise<Office> {
  const context = await browser.newContext({
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    ...options,
  });
  const office = new Office(await context.newPage(), url);
  office.page.on('pageerror', (error) => {
    throw error;
  });
  await office.visit('/');
  if (person) {
    await office.signIn(person);
    await office.menuItem('Jobs').waitFor();
  }
  return office;
}
