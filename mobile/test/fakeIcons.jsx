import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

/** Skips font loading, and rejects a name that the real icon set would draw as "?". */
export function MaterialDesignIcons({ name }) {
  if (!(name in glyphMap)) {
    throw new Error(`Unknown Material Design icon name "${name}"`);
  }
  return null;
}

export default MaterialDesignIcons;
