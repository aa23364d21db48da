/**
 * @param {import('i18next').TFunction} t
 * @returns the slides in order; `art` holds the props of `SlideArt`
 */
export function createSlides(t) {
  return [
    {
      title: t('onboarding.faceTitle'),
      message: t('onboarding.faceMessage'),
      art: {
        styleName: 'bun',
        guidePath: 'M0 78V214M-48 108H48M-47 153H47M-30 199H30',
        chips: [
          { icon: 'scan-outline', label: t('metrics.faceShape') },
          { icon: 'swap-horizontal', label: t('metrics.symmetry') },
          { icon: 'resize-outline', label: t('onboarding.proportions') },
        ],
      },
    },
    {
      title: t('onboarding.skinTitle'),
      message: t('onboarding.skinMessage'),
      art: {
        styleName: 'curls',
        guidePath:
          'M-19 102a19 8 0 1 0 38 0 19 8 0 1 0-38 0M-39 163a10 10 0 1 0 20 0 10 10 0 1 0-20 0M19 163a10 10 0 1 0 20 0 10 10 0 1 0-20 0',
        chips: [
          { icon: 'water-outline', label: t('metrics.texture') },
          { icon: 'sunny-outline', label: t('metrics.shine') },
          { icon: 'trending-up', label: t('metrics.evenness') },
        ],
      },
    },
    {
      title: t('onboarding.playTitle'),
      message: t('onboarding.playMessage'),
      art: {
        styleName: 'waves',
        chips: [
          { icon: 'happy-outline', label: t('home.tiles.mood') },
          { icon: 'color-palette-outline', label: t('home.tiles.lipstick') },
          { icon: 'people-outline', label: t('home.tiles.twins') },
        ],
      },
    },
  ];
}
