import { expect } from '@playwright/test';

/** Returns the IDs of the records that have files. */
export function listPhotoIds({ page }) {
  return page.evaluate(() => globalThis.lumelaServices.captureFiles.listIds());
}

/** Expects that the phone holds no record and no photo. */
export async function expectNothingStored(phone) {
  await expect.poll(phone.listRecords).toEqual([]);
  await expect.poll(() => listPhotoIds(phone)).toEqual([]);
}

/** Makes every later write of a record fail, as on a full disk. */
export function fillStorage({ page }) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}
