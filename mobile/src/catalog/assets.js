import ICON_PATHS from './generated/iconPaths.json';

// A key is a path under assets/audio or assets/images without its extension, such as `icons/star`.
export { getAudioSource } from './generated/getAudioSource';
export { getImageSource } from './generated/getImageSource';

export function getIconPath(iconName) {
  if (!(iconName in ICON_PATHS)) {
    throw new Error(`content/iconNames.json does not list the icon "${iconName}"`);
  }
  return ICON_PATHS[iconName];
}
