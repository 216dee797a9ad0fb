import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { ControlAudit, takeControlViolations } from './controlAudit';

/** Renders `element` for one commit only, like a screen that a test passes through. */
function auditElement(element) {
  render(<></>, { wrapper: ControlAudit });
  screen.rerender(element);
  screen.rerender(<></>);
  return takeControlViolations();
}

it('accepts a button with a label', () => {
  expect(auditElement(<Pressable role="button" aria-label="Save" />)).toEqual([]);
});

it('reports a pressable without a role', () => {
  expect(auditElement(<Pressable aria-label="Save" />)).toEqual(['View "Save" has no role']);
});

it('reports pressable text without a label', () => {
  expect(
    auditElement(
      <Text role="link" onPress={jest.fn()}>
        Terms
      </Text>,
    ),
  ).toEqual(['Text "Terms" has no label']);
});

it('reports a text field that has only a placeholder', () => {
  expect(auditElement(<TextInput placeholder="Title" />)).toEqual([
    'TextInput "Title" has no label',
  ]);
});
