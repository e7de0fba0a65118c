import { Platform, View } from 'react-native';

// On the web a label replaces its children only under the role of an image.
const ROLE = Platform.OS === 'web' ? 'img' : 'text';

/** A group that a screen reader reads as the one sentence `label`, in place of its parts. */
export function AccessibleGroup({ label, ...rest }) {
  return <View accessible accessibilityRole={ROLE} aria-label={label} {...rest} />;
}
