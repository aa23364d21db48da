/** Returns the button labelled with the message `key`. */
export function getButton({ page, t }, key) {
  return page.getByRole('button', { name: t(key), exact: true });
}

/** Returns the heading with the message `key`. */
export function getHeading({ page, t }, key) {
  return page.getByRole('heading', { name: t(key), exact: true });
}

/** Presses the open dialog's button with the message `key`. */
export function answerDialog({ page, t }, key) {
  return getButton({ page: page.getByRole('dialog'), t }, key).click();
}

/** Presses the list row titled with the message `key`, whatever its subtitle. */
export function pressRow({ page, t }, key) {
  return page.getByRole('button', { name: t(key) }).click();
}

/** Presses the row `rowKey`, then `confirmKey` in the dialog that it opens. */
export async function confirmRow(phone, rowKey, confirmKey) {
  await pressRow(phone, rowKey);
  await answerDialog(phone, confirmKey);
}
