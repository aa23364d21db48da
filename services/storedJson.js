/**
 * Parses a stored value against a zod schema.
 *
 * @template T
 * @param {string | null} text
 * @param {import('zod').ZodType<T>} schema
 * @returns {T | null} Null when `text` is absent, malformed or fails `schema`.
 */
export function parseStoredJson(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
