import { test as baseTest, expect } from '@playwright/test';

import { startTemporaryStack } from '../../dev/stack/temporaryStack';
import { openPhone } from './phone';
import { startPreviewServer } from './previewServer';

export { expect };

/**
 * Playwright's `test` with a server and database of its own (`stack`), one
 * phone (`phone`) and further phones (`createPhone`). A console error on any
 * phone fails the test.
 */
export const test = baseTest.extend({
  language: ['en', { option: true }],

  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  stack: async ({ previewUrl }, provide) => {
    const stack = await startTemporaryStack({
      APP_URL: `${previewUrl}/`,
      CORS_ALLOWED_ORIGINS: previewUrl,
    });
    await provide(stack);
    await stack.stop();
  },

  createPhone: async ({ browser, stack, previewUrl, language }, provide) => {
    const phones = [];
    await provide(async options => {
      const defaults = { browser, stack, previewUrl, language };
      const phone = await openPhone({ ...defaults, ...options });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.context.close()));
    expect(phones.flatMap(phone => phone.consoleErrors)).toEqual([]);
  },

  phone: async ({ createPhone }, provide) => provide(await createPhone()),
});
