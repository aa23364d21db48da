import { z } from 'zod';

/** @typedef {{hexColor: string, style: 'matte' | 'gloss' | 'satin', opacity: number}} LipLook */

export const LIP_STYLES = ['matte', 'gloss', 'satin'];

/** In percent. */
export const OPACITY_RANGE = { min: 20, max: 100, step: 5 };

/** Nudes from fair to deep, then pinks, corals, reds, mauves and plums. */
export const LIP_SHADES = Object.entries({
  bare: '#D9A08F',
  almond: '#C98B7B',
  caramel: '#B87563',
  cinnamon: '#A0604F',
  mocha: '#87493A',
  cocoa: '#5F2F29',
  petal: '#EBA0A6',
  blush: '#DD7F8C',
  peony: '#CF5F7B',
  fuchsia: '#C53C74',
  raspberry: '#A62A61',
  magenta: '#851F4E',
  peach: '#F08A72',
  coral: '#E86A50',
  tangerine: '#D9482D',
  scarlet: '#D0232B',
  ruby: '#B3203A',
  garnet: '#8C1626',
  rosewood: '#B56F78',
  mauve: '#9B5564',
  berry: '#7F3950',
  plum: '#6B2646',
  wine: '#561C33',
  blackCherry: '#3E1522',
}).map(([name, hexColor]) => ({ name, hexColor }));

/** @type {LipLook} */
const DEFAULT_LOOK = { hexColor: '#B3203A', style: 'satin', opacity: 75 };

const lookSchema = z
  .object({
    hexColor: z.string().regex(/^#[0-9A-F]{6}$/i),
    style: z.enum(LIP_STYLES),
    opacity: z.int().min(OPACITY_RANGE.min).max(OPACITY_RANGE.max),
  })
  .catch(DEFAULT_LOOK);

/** @returns {LipLook} `storedValue`, or the default look when it is not a valid look. */
export function parseLipLook(storedValue) {
  return lookSchema.parse(storedValue);
}

/** @returns {string} The preset's name, or `custom`. */
export function getShadeName(hexColor) {
  const shade = LIP_SHADES.find(
    preset => preset.hexColor === hexColor.toUpperCase()
  );
  return shade?.name ?? 'custom';
}
