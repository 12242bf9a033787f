import { createAppData } from '../../test/support/factories';

/** Drives the browser preview through roles and labels. The clock starts on Wednesday 2027-01-13. */
export class PreviewApp {
  constructor(page) {
    this.page = page;
  }

  async openPath(path) {
    await this.page.clock.setSystemTime('2027-01-13T16:20:00-06:00');
    await this.page.goto(path);
    await this.page.getByRole('button').first().waitFor();
  }

  openScenario(name) {
    return this.openPath(`/?scenario=${name}`);
  }

  /** `overrides` replace collections of the test factory's data. */
  async openWithData(overrides) {
    await this.page.addInitScript((collections) => {
      for (const [key, data] of Object.entries(collections)) {
        localStorage.setItem(`shiftworth.${key}`, JSON.stringify({ version: 1, data }));
      }
    }, createAppData(overrides));
    await this.openPath('/');
  }

  getControl(name) {
    const roles = ['button', 'tab', 'radio', 'checkbox'];
    const locators = roles.map((role) => this.page.getByRole(role, { name, exact: true }));
    return locators.reduce((union, locator) => union.or(locator)).first();
  }

  /** Presses each named control in turn. */
  async pressControls(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  fillField(label, text) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .fill(text);
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickValue(controlName, value) {
    await this.pressControls(controlName);
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.pressControls('Done');
  }

  async pickFile(controlName, files) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressControls(controlName);
    await (await chooserPromise).setFiles(files);
  }

  getText(text) {
    const exposedElements = this.page.locator(':not([aria-hidden=true] *)');
    return this.page.getByText(text).and(exposedElements).filter({ visible: true }).first();
  }

  scrollToText(text) {
    return this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }
}
