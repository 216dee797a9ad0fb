import { screen } from '@testing-library/react-native/pure';
import { Profiler } from 'react';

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

const violations = new Set();

function getRole({ props }) {
  return props.role ?? props.accessibilityRole;
}

function isControl(element) {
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

function getText(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join('');
}

function describeControl(element) {
  const { accessibilityLabel, placeholder } = element.props;
  return `${element.type} "${accessibilityLabel ?? placeholder ?? getText(element)}"`;
}

function auditNode(node) {
  if (typeof node === 'string') return;
  const properties = isControl(node) ? listMissingProperties(node) : [];
  if (properties.length > 0) {
    violations.add(`${describeControl(node)} has no ${properties.join(' or ')}`);
  }
  node.children?.forEach(auditNode);
}

function auditRenderedTree() {
  if (!screen.isDetached) [screen.toJSON() ?? []].flat().forEach(auditNode);
}

/** A `wrapper` for `render` that audits every commit, including the controls that are covered. */
export function ControlAudit({ children }) {
  return (
    <Profiler id="controlAudit" onRender={auditRenderedTree}>
      {children}
    </Profiler>
  );
}

/** Describes each control without a role or a label that was audited since the last call. */
export function takeControlViolations() {
  auditRenderedTree();
  const descriptions = [...violations];
  violations.clear();
  return descriptions;
}
