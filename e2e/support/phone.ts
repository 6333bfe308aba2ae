import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { samplePhoto } from './images';
import type { Credentials } from './office';

export type Tab = 'Time' | 'Products' | 'Forms' | 'Photos' | 'Notes';

/** The phone app's browser build, driven by what a technician sees: labels, roles and text. */
export class PhoneApp {
  constructor(readonly page: Page) {}

  /** The screens behind the one in front are in the page too, but hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  jobRow(number: string): Locator {
    return this.button(new RegExp(`^${number},`));
  }

  /** The strip above the header. */
  get strip(): Locator {
    return this.button(/Open the outbox$/);
  }

  async sees(text: string | RegExp): Promise<void> {
    await this.text(text).first().waitFor();
  }

  /** Where a dialog repeats a button's name, the dialog's is tapped. */
  async tap(name: string | RegExp): Promise<void> {
    await this.button(name).last().click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async tab(name: Tab): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async goTo(place: 'My jobs' | 'Outbox' | 'Settings'): Promise<void> {
    await this.tap('Menu');
    await this.page.getByRole('menuitem', { name: place }).click();
    await this.onScreen(place);
  }

  async onScreen(heading: string): Promise<void> {
    await this.page.getByRole('heading', { name: heading, exact: true }).waitFor();
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
    await this.onScreen('My jobs');
  }

  /** Waits until a first sync has ended and the app is cached, and ends on My jobs. */
  async readyForOffline(): Promise<void> {
    await this.goTo('Settings');
    await this.text('Not yet').waitFor({ state: 'detached' });
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await this.goTo('My jobs');
  }

  /** Cuts or restores the browser's network, for the page and its service worker. */
  async setOffline(offline: boolean): Promise<void> {
    await this.page.context().setOffline(offline);
  }

  async reload(): Promise<void> {
    await this.page.reload();
    await this.onScreen('My jobs');
  }

  async openJob(number: string): Promise<void> {
    await this.jobRow(number).click();
    await this.onScreen(number);
  }

  async start(): Promise<void> {
    await this.tap('Start');
    await this.button('Complete').waitFor();
  }

  /** Yesterday, so that it is never in the future. */
  async addTime(start: string, end: string): Promise<void> {
    await this.tab('Time');
    await this.tap('Add time');
    await this.tap('Day: a day earlier');
    await this.fill({ Start: start, End: end });
    await this.tap('Save');
    await this.button('Add time').waitFor();
  }

  async addProduct(name: string, quantity: string): Promise<void> {
    await this.tab('Products');
    await this.tap('Add product');
    await this.fill({ 'Search products': name });
    await this.page.getByRole('button', { name }).first().click();
    await this.fill({ Quantity: quantity });
    await this.tap('Add');
    await this.button('Add product').waitFor();
  }

  /** A part that is not in the catalogue. */
  async addPart(description: string, quantity: string, price: string): Promise<void> {
    await this.tab('Products');
    await this.tap('Add product');
    await this.fill({ 'Search products': description });
    await this.tap('Add an unlisted part');
    await this.fill({ Quantity: quantity, 'Price each': price });
    await this.tap('Add');
    await this.button('Add product').waitFor();
  }

  async writeNotes(notes: string): Promise<void> {
    await this.tab('Notes');
    await this.fill({ 'Work notes': notes });
    await this.sees('Saved');
  }

  /** Taps a button that opens the picker, and answers it with these images. */
  async choosePhotos(button: string, images: Buffer[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(images.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
  }

  async addPhoto({ image, caption }: { image?: Buffer; caption?: string } = {}): Promise<void> {
    await this.tab('Photos');
    const number = (await this.button(/^Photo \d/).count()) + 1;
    await this.choosePhotos('Gallery', [image ?? (await samplePhoto(number))]);
    await this.button(`Photo ${number}`).waitFor();
    if (!caption) return;
    await this.tap(`Photo ${number}`);
    await this.fill({ Caption: caption });
    await this.sees('Saved');
    await this.tap('Back');
  }

  /** Waits for an image to be drawn, and gives its width in pixels. */
  async imageWidth(alt: string): Promise<number> {
    return this.page
      .getByAltText(alt, { exact: true })
      .filter({ visible: true })
      .first()
      .evaluate(async (image: HTMLImageElement) => {
        await image.decode();
        return image.naturalWidth;
      });
  }

  get pad(): Locator {
    return this.page.getByRole('img', { name: 'Signature pad' });
  }

  async scribble(): Promise<void> {
    const { mouse } = this.page;
    await this.pad.evaluate((pad) => pad.scrollIntoView({ block: 'center' }));
    await this.pad.hover();
    const box = await this.pad.boundingBox();
    if (!box) throw new Error('The signature pad is not on screen.');
    await mouse.move(box.x + 30, box.y + 110);
    await mouse.down();
    for (let step = 1; step <= 24; step++) {
      const [x, y] = [30 + step * 10 + 16 * Math.sin(step * 1.3), 90 + (50 - step) * Math.cos(step * 1.3)];
      await mouse.move(box.x + x, box.y + y);
    }
    await mouse.up();
  }

  /** From the job card, through sign-off, to My jobs. */
  async complete(signerName?: string): Promise<void> {
    await this.tap('Complete');
    await this.sign(signerName);
  }

  async sign(signerName = 'Sample Signer'): Promise<void> {
    await this.fill({ "Signer's name": signerName });
    await this.scribble();
    await this.tap('Confirm');
    await this.onScreen('My jobs');
  }

  /** Opens the outbox and waits, without asking for a sync, until it is empty. */
  async outboxEmpties(timeout = 120_000): Promise<void> {
    await this.goTo('Outbox');
    await this.text('Nothing is waiting').waitFor({ timeout });
  }
}

/** Opens the app at phone size in a browser of its own. With a person, it is signed in and ready to go offline. */
export async function openPhone(
  { browser, url }: { browser: Browser; url: string },
  person?: Credentials,
  options: BrowserContextOptions = {},
): Promise<PhoneApp> {
  const context = await browser.newContext({
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    // Far from South Africa on purpose.
    timezoneId: 'Pacific/Auckland',
    permissions: ['geolocation', 'camera'],
    geolocation: { latitude: -33.9249, longitude: 18.4241, accuracy: 12 },
    ...options,
  });
  const phone = new PhoneApp(await context.newPage());
  phone.page.on('pageerror', (error) => {
    throw error;
  });
  await phone.page.goto(`${url}/app/`);
  if (person) {
    await phone.signIn(person);
    await phone.readyForOffline();
  }
  return phone;
}
