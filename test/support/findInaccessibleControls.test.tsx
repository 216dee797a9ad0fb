import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { findInaccessibleControls } from './findInaccessibleControls';

function findProblems(element) {
  render(element);
  const problems = findInaccessibleControls();
  // The same check runs after each test.
  screen.unmount();
  return problems;
}

it('accepts a button with a label', () => {
  expect(findProblems(<Pressable role="button" aria-label="Save" />)).toEqual([]);
});

it('reports a pressable without a role', () => {
  expect(findProblems(<Pressable aria-label="Save" />)).toEqual(['View "Save" has no role']);
});

it('reports pressable text without a label', () => {
  expect(
    findProblems(
      <Text role="link" onPress={jest.fn()}>
        Terms
      </Text>,
    ),
  ).toEqual(['Text "Terms" has no label']);
});

it('reports a text field that has only a placeholder', () => {
  expect(findProblems(<TextInput placeholder="Title" />)).toEqual([
    'TextInput "Title" has no label',
  ]);
});
