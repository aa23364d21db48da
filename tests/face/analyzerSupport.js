import { createFaceAdapters } from '../../dev/node/createFaceAdapters';
import { createFaceAnalyzer } from '../../services/faceAnalyzer';
import { buildPhoto } from '../support/photos';

/** The real analyzer, with functions that take the name of a test photo. */
export async function createTestAnalyzer() {
  const analyzer = createFaceAnalyzer(await createFaceAdapters());
  const loadPhoto = async (name, options) =>
    analyzer.normalizePhoto(await buildPhoto(name, options));
  const measurePhoto = async (name, options) =>
    analyzer.measureFace(await loadPhoto(name, options));
  return { ...analyzer, loadPhoto, measurePhoto };
}
