// Writes config/licenses.json, which the app's Licenses screen shows.
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const FONT_PACKAGE = '@expo-google-fonts/cormorant-garamond';

const resolvePath = (...parts) => path.join(ROOT_DIRECTORY, ...parts);
const readJson = (...parts) =>
  JSON.parse(fs.readFileSync(resolvePath(...parts), 'utf8'));

/** Joins the lines of each paragraph, so that the screen can wrap them. */
function readLicenseText(...parts) {
  return fs
    .readFileSync(resolvePath(...parts), 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** A package without a licence file is described by its manifest. */
function describePackage(name) {
  const { license } = readJson('node_modules', name, 'package.json');
  const fileName = fs
    .readdirSync(resolvePath('node_modules', name))
    .find(entry => /^licen[cs]e(\.\w+)?$/i.test(entry));
  const text = fileName
    ? readLicenseText('node_modules', name, fileName)
    : `${license}: https://www.npmjs.com/package/${name}`;
  return { name, credit: license, text };
}

const licenses = {
  models: [
    {
      name: 'MediaPipe Face Mesh',
      credit: 'Google · Apache-2.0',
      text: readLicenseText('assets/licenses/mediapipe.txt'),
    },
    {
      name: 'face-api',
      credit: 'Vladimir Mandic · MIT',
      text: readLicenseText('assets/licenses/face-api.txt'),
    },
    {
      name: 'dlib face recognition',
      credit: 'Davis King · CC0-1.0',
      text: 'The author released the weights to the public domain.\n\nhttps://github.com/davisking/dlib-models',
    },
  ],
  data: [
    {
      name: 'Face Research Lab London Set',
      credit: 'DeBruine & Jones (2017) · CC BY 4.0',
      text: 'DeBruine & Jones (2017), Face Research Lab London Set. Parameters of the face analysis are fitted on it. The app contains none of its photos.\n\nhttps://creativecommons.org/licenses/by/4.0/',
    },
  ],
  fonts: [
    {
      name: 'Cormorant Garamond',
      credit: 'The Cormorant Project Authors · OFL-1.1',
      text: readLicenseText('node_modules', FONT_PACKAGE, 'LICENSE_FONT'),
    },
    {
      name: 'Ionicons',
      credit: 'Ionic · MIT',
      text: 'MIT: https://github.com/ionic-team/ionicons',
    },
  ],
  libraries: Object.keys(readJson('package.json').dependencies)
    .sort()
    .map(describePackage),
};

fs.writeFileSync(
  resolvePath('config/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`
);
