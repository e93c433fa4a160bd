import { audioLoaders } from './generated/audioLoaders';
import { imageLoaders } from './generated/imageLoaders';

function loadAsset(loaders, key) {
  return loaders[key]?.() ?? { uri: key };
}

/** `imageKey` is a path under assets/images without its extension, such as `icons/star`. */
export function getImageSource(imageKey) {
  return loadAsset(imageLoaders, imageKey);
}

/** `audioKey` is a path under assets/audio without its extension, such as `effects/chime`. */
export function getAudioSource(audioKey) {
  return loadAsset(audioLoaders, audioKey);
}
