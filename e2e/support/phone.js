import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createTranslator } from './translate';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tall: { width: 390, height: 1700 },
};
const LAYOUT_SETTLE_MS = 400;
/** Chromium's own reports of failed requests, and LiteRT's INFO lines. */
const IGNORED_CONSOLE_PATTERN =
  /^(Failed to load resource|WebSocket connection to|INFO:|WARNING: \[)/;

/** @param {Buffer | string} photo Bytes, or the path of a file. */
const readPhoto = photo => (Buffer.isBuffer(photo) ? photo : readFile(photo));

function initializePage({ addresses, settings, previewUrl }) {
  globalThis.lumelaAddresses = addresses;
  if (location.origin === previewUrl && !localStorage.getItem('settings')) {
    localStorage.setItem('settings', JSON.stringify(settings));
  }
}

/**
 * @typedef {object} PhoneOptions
 * @property {string} [language] The device language.
 * @property {boolean} [isOnboarded] False gives a fresh install.
 * @property {boolean} [hasCameraPermission]
 * @property {object} [settings] Initial values of `services.settings`.
 * @property {import('@playwright/test').BrowserContextOptions} [contextOptions]
 */

/**
 * Opens a browser profile that stands for one phone, on a blank page.
 *
 * @param {{ browser: import('@playwright/test').Browser, stack: object, previewUrl: string } & PhoneOptions} options
 */
export async function openPhone({
  browser,
  stack,
  previewUrl,
  language = 'en',
  isOnboarded = true,
  hasCameraPermission = true,
  settings,
  contextOptions,
}) {
  const context = await browser.newContext({
    baseURL: previewUrl,
    locale: language === 'en' ? 'en-US' : language,
    permissions: hasCameraPermission ? ['camera'] : [],
    viewport: VIEWPORTS.large,
    ...contextOptions,
  });
  await context.addInitScript(initializePage, {
    previewUrl,
    addresses: { apiUrl: stack.apiUrl, inboxUrl: stack.inboxUrl },
    settings: {
      disclaimerAcceptedAt: isOnboarded ? new Date().toISOString() : null,
      ...settings,
    },
  });

  const consoleErrors = [];
  context.on('weberror', event => consoleErrors.push(event.error().stack));
  context.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !IGNORED_CONSOLE_PATTERN.test(text)) {
      consoleErrors.push(text);
    }
  });
  const page = await context.newPage();

  /** Launches the app on `route`, as after a restart, and waits for a screen. */
  async function launch(route = '/') {
    await page.goto(route);
    await page.getByRole('heading').first().waitFor();
  }

  async function ensureLaunched() {
    if (page.url() === 'about:blank') {
      await launch();
    }
  }

  /** Signs in to an existing session without the Sign-in screen. */
  async function beginSession(session) {
    await ensureLaunched();
    await page.evaluate(
      value => globalThis.lumelaServices.session.begin(value),
      session
    );
  }

  return {
    context,
    page,
    consoleErrors,
    launch,
    beginSession,
    t: createTranslator(language),

    /** Presses `button` and answers the photo picker with `photo`. */
    async pickPhoto(button, photo) {
      const chooserPromise = page.waitForEvent('filechooser');
      await button.click();
      const chooser = await chooserPromise;
      await chooser.setFiles({
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        buffer: await readPhoto(photo),
      });
    },

    /**
     * Signs in without the Sign-in screen, and returns the session.
     *
     * @param {{ email: string, displayName: string, role?: string }} account
     */
    async signIn(account) {
      const session = await stack.createSession(account);
      await beginSession(session);
      return session;
    },

    /**
     * Scans, analyses and saves `photo` without the screens, and returns the record.
     *
     * @param {{ kind: 'face' | 'skin', photo: Buffer | string, capturedAt?: string }} capture
     */
    async addScan({ photo, ...capture }) {
      await ensureLaunched();
      const base64 = (await readPhoto(photo)).toString('base64');
      return page.evaluate(
        async options => {
          const { analysis, captures, records } = globalThis.lumelaServices;
          const { id } = await captures.createDraft(options);
          await analysis.analyzeRecord(id);
          await captures.saveDraft(id);
          return records.get(id);
        },
        { ...capture, uri: `data:image/jpeg;base64,${base64}` }
      );
    },

    /** Returns every stored record of this phone. */
    listRecords: () =>
      page.evaluate(() => globalThis.lumelaServices.records.list()),

    /**
     * Writes `screenshots/LANGUAGE/SIZE/NAME.png` at both phone sizes.
     *
     * @param {string} name
     * @param {object} [options]
     * @param {boolean} [options.isScrollable] Adds a tall size that shows the whole page.
     * @param {import('@playwright/test').Locator} [options.scrollTarget] Centred at each size.
     */
    async takeScreenshots(name, { isScrollable = false, scrollTarget } = {}) {
      for (const size of [
        ...(isScrollable ? ['tall'] : []),
        'small',
        'large',
      ]) {
        await page.setViewportSize(VIEWPORTS[size]);
        await page.waitForTimeout(LAYOUT_SETTLE_MS);
        await scrollTarget?.evaluate(element =>
          element.scrollIntoView({ block: 'center' })
        );
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, language, size, `${name}.png`),
        });
      }
    },
  };
}
