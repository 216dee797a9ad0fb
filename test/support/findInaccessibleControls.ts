import { screen, within } from '@testing-library/react-native/pure';

const CONTROL_ROLES = [
  'adjustable',
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];

function getRole({ props }) {
  return props.role ?? props.accessibilityRole;
}

function isControl(element) {
  if (typeof element.type !== 'string') return false;
  // A Pressable passes `onClick` to its host view.
  const { onClick, onPress } = element.props;
  return (
    element.type === 'TextInput' ||
    CONTROL_ROLES.includes(getRole(element)) ||
    Boolean(onClick ?? onPress)
  );
}

function listMissingProperties(element) {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  const hasRole = element.type === 'TextInput' || CONTROL_ROLES.includes(getRole(element));
  return [...(hasRole ? [] : ['role']), ...(label?.trim() ? [] : ['label'])];
}

function describeControl(element) {
  const [text] = within(element).queryAllByText(/./, { includeHiddenElements: true });
  const { accessibilityLabel, placeholder } = element.props;
  return `${element.type} "${accessibilityLabel ?? placeholder ?? text?.props.children ?? ''}"`;
}

/** Describes each rendered control that lacks a role or a label, including covered ones. */
export function findInaccessibleControls() {
  if (screen.isDetached || screen.toJSON() === null) return [];
  return screen.UNSAFE_root.findAll(isControl).flatMap((element) => {
    const properties = listMissingProperties(element);
    return properties.length > 0
      ? `${describeControl(element)} has no ${properties.join(' or ')}`
      : [];
  });
}
