/** Stand-in for `I18nManager`: the `dir` attribute of the document. */
export const layoutDirection = {
  isRtl: () => document.documentElement.dir === 'rtl',
  async apply(isRtl) {
    document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
  },
};
