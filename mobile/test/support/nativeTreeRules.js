// Mistakes that break a phone, but that the test renderer and a browser both accept.
import { screen } from '@testing-library/react-native';

const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick);

function assertNode(node, { isInText, isInAccessibleGroup }) {
  if (typeof node === 'string') {
    if (!isInText) {
      throw new Error(`text=${node} is outside a Text, so a phone cannot draw it`);
    }
    return;
  }
  if (isInAccessibleGroup && isControl(node)) {
    const label = node.props.accessibilityLabel ?? node.props['aria-label'];
    throw new Error(`VoiceOver cannot reach label=${label} inside an accessible parent`);
  }
  const context = {
    isInText: node.type === 'Text',
    isInAccessibleGroup: isInAccessibleGroup || node.props.accessible,
  };
  node.children?.forEach((child) => assertNode(child, context));
}

export function assertNativeTreeRules() {
  [screen.toJSON()].flat().forEach((node) => assertNode(node, {}));
}
