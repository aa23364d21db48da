import { Asset } from 'expo-asset';

const MODEL_ASSETS = {
  detector: require('../../assets/models/face_detection_short_range.tflite'),
  landmarks: require('../../assets/models/face_landmark.tflite'),
  embedding: require('../../assets/models/face_embedding.tflite'),
};

/** @returns {Promise<string>} The URL from which a bundled model can be read. */
export async function getModelUrl(name) {
  const asset = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
  return asset.localUri;
}
