import type { FileChooser, JSHandle, Locator, Page } from '@playwright/test';
import type {
  PreviewControls,
  ShareFields,
} from '../../dev/preview/device/controls';
import type { DeviceRecords } from '../../dev/preview/device/records';
import type { DeviceSettings } from '../../dev/preview/device/settings';
import { createSampleDiary } from '../../dev/sampleDiary/createSampleDiary';
import type { DiarySeed } from '../../dev/sampleDiary/diarySeed';
import type { ProPlan } from '../../src/domain/entitlement';

/** The time at which the clock stands unless a test sets `fixedTime`. */
const DEFAULT_TIME = '2027-01-15T19:30:00-06:00';

const LONG_PRESS_DURATION_MS = 800;

interface LaunchOptions {
  /** Without a diary, the app is a new installation and starts with onboarding. */
  diary?: DiarySeed | 'sample';
  device?: Partial<DeviceSettings>;
}

/** Drives the simulated phone around the app. The app itself is driven through `page`. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Installs the app and starts it. */
  async launch(options: LaunchOptions = {}): Promise<void> {
    await this.install(options);
    await this.openApp();
  }

  /** Installs the app and leaves it closed. */
  async install({ diary, device }: LaunchOptions = {}): Promise<void> {
    await this.page.goto('/phone.html?scenario=first-launch&closed');
    const { fixedTime = DEFAULT_TIME } = device ?? {};
    await this.updateDevice({ fixedTime });
    if (diary) {
      const seed =
        diary === 'sample'
          ? createSampleDiary(new Date(fixedTime ?? Date.now()))
          : diary;
      const controls = await this.getControls();
      await controls.evaluate((phone, value) => phone.seedDiary(value), seed);
    }
    await this.updateDevice(device ?? {});
  }

  /** Starts the app, or brings it to the foreground if it is running. */
  async openApp(): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(phone => phone.openApp());
  }

  async quitApp(): Promise<void> {
    await this.runReloadingCommand('quitApp');
  }

  async restartApp(): Promise<void> {
    await this.quitApp();
    await this.openApp();
  }

  /** Erases the app's data, keeps the store's purchases and starts the app again. */
  async reinstallApp(): Promise<void> {
    await this.runReloadingCommand('reinstallApp');
    await this.openApp();
  }

  async updateDevice(changes: Partial<DeviceSettings>): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      (phone, value) => phone.updateSettings(value),
      changes,
    );
  }

  /** Delivers `url` as the widget, the voice shortcut or another app does; a cold start if the app is closed. */
  async openLink(url: string): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate((phone, value) => phone.openLink(value), url);
  }

  /** Shares from a maps app. A closed app stays closed. */
  async sharePlace(place: ShareFields): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate((phone, value) => phone.sharePlace(value), place);
  }

  async writeInboxFile(fileName: string, text: string): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      (phone, file) => phone.writeInboxFile(file.fileName, file.text),
      { fileName, text },
    );
  }

  async setSchemaVersion(version: number): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      (phone, value) => phone.setSchemaVersion(value),
      version,
    );
  }

  async removeMediaFiles(): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(phone => phone.removeMediaFiles());
  }

  async grantPurchase(plan: ProPlan): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      (phone, value) => phone.billing.grantPurchase(value),
      plan,
    );
  }

  async completePendingPurchase(): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(phone => phone.billing.completePendingPurchase());
  }

  async revokePurchase(): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(phone => phone.billing.revokePurchase());
  }

  /** The widget's content, the app icon, the store account, and the links, shares and haptics so far. */
  async getRecords(): Promise<DeviceRecords> {
    const controls = await this.getControls();
    return controls.evaluate(phone => phone.getRecords());
  }

  async getSharedTexts(): Promise<string[]> {
    const { events } = await this.getRecords();
    return events.flatMap(event =>
      event.kind === 'sharedText' ? [event.message] : [],
    );
  }

  /** The files shared or saved since the last start, in the form that `chooseFiles` accepts. */
  async getSharedFiles() {
    const controls = await this.getControls();
    const files = await controls.evaluate(phone => phone.getSharedFiles());
    return files.map(({ name, mimeType, bytes }) => ({
      name,
      mimeType,
      buffer: Buffer.from(bytes),
    }));
  }

  /** Presses `button`, then answers the photo or document picker that it opens. */
  async chooseFiles(
    button: Locator,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles(files);
  }

  /** Long-presses the visible map at `position`, in pixels from its top left corner. */
  async longPressMap(position: { x: number; y: number }): Promise<void> {
    await this.page
      .getByTestId('map')
      .filter({ visible: true })
      .last()
      .click({ position, delay: LONG_PRESS_DURATION_MS });
  }

  private getControls(): Promise<JSHandle<PreviewControls>> {
    return this.page.evaluateHandle(() => window.previewControls);
  }

  private async runReloadingCommand(
    commandName: 'quitApp' | 'reinstallApp',
  ): Promise<void> {
    const controls = await this.getControls();
    await Promise.all([
      this.page.waitForEvent('load'),
      // The timer lets the evaluation return before the reload destroys its context.
      controls.evaluate((phone, name) => {
        setTimeout(() => void phone[name]());
      }, commandName),
    ]);
  }
}
