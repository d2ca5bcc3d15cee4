import { spawn } from 'node:child_process';
import { Builder, By } from 'selenium-webdriver';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../server/tests/support/ports';
import { untilListening } from '../../server/tests/support/processes';

const BROWSERS = {
  Firefox: {
    driver: ['geckodriver'],
    capabilities: { browserName: 'firefox', 'moz:firefoxOptions': { args: ['-headless'] } },
  },
  // WebKitGTK has no headless mode.
  WebKit: {
    driver: ['xvfb-run', '--auto-servernum', '--server-args=-screen 0 1440x900x24', 'WebKitWebDriver'],
    capabilities: { browserName: 'MiniBrowser', 'webkitgtk:browserOptions': { args: ['--automation'] } },
  },
};
export const OTHER_BROWSERS = Object.keys(BROWSERS);

/** Playwright drives only its own builds of these browsers, so the system's are driven through WebDriver. */
export async function openBrowser(name) {
  const {
    driver: [program, ...options],
    capabilities,
  } = BROWSERS[name];
  const port = await freePort();
  const driver = spawn(program, [...options, '--host=127.0.0.1', `--port=${port}`], {
    stdio: 'ignore',
    detached: true,
  });
  onTestFinished(() => void process.kill(-driver.pid));
  await untilListening(port);
  const browser = await new Builder().usingServer(`http://127.0.0.1:${port}`).withCapabilities(capabilities).build();
  onTestFinished(() => browser.quit());

  const patiently = (attempt) => vi.waitFor(attempt, { timeout: 30_000, interval: 200 });
  async function shown(xpath) {
    for (const element of await browser.findElements(By.xpath(xpath))) if (await element.isDisplayed()) return element;
    throw new Error(`${name} does not show ${xpath}`);
  }
  const labelled = (label) => `starts-with(@aria-label, "${label}")`;
  return {
    browser,
    see: (text) => patiently(() => shown(`//*[text()[contains(., "${text}")]]`)),
    fill: (label, text) =>
      patiently(async () => (await shown(`//*[self::input or self::textarea][${labelled(label)}]`)).sendKeys(text)),
    press: (label) =>
      patiently(async () =>
        (
          await shown(
            `//*[self::button or self::a or @role="button"][@aria-label="${label}" or .//*[text()="${label}"]]`,
          )
        ).click(),
      ),
    /** Answers the file dialog that `open` brings up. */
    async chooseFile(path, open) {
      // WebDriver cannot reach the dialog itself, so the click that would show it is dropped.
      await browser.executeScript(`HTMLInputElement.prototype.dispatchEvent = function (event) {
        return event.type === 'click' || EventTarget.prototype.dispatchEvent.call(this, event);
      }`);
      await open();
      await (await patiently(() => browser.findElement(By.css('input[type=file]')))).sendKeys(path);
    },
  };
}
