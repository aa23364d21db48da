// react-native-svg-charts passes these props on to its SVG path. A phone ignores
// them; React DOM reports each as an error, which would cover the preview.
const CHART_PROP_NAMES = ['animate', 'animationDuration', 'renderPlaceholder'];

const logError = console.error;
console.error = (...args) => {
  if (!args.some(arg => CHART_PROP_NAMES.includes(arg))) logError(...args);
};
