import { formatStepTitle } from './formatStepTitle';
import { createProseDeliverable } from '../deliverables/deliverable';

function formatTitle(text, fields = {}) {
  return formatStepTitle(
    { ...createProseDeliverable({ text, activity: null }, 0), ...fields },
    'report',
  );
}

describe('formatStepTitle', () => {
  it.each([
    ['Literature Review', 'Draft the literature review'],
    ['SWOT analysis', 'Draft the SWOT analysis'],
    ['A short video', 'Prepare a short video'],
    ['A critical analysis of the tariff', 'Analyse the tariff'],
    ['How the dam is funded', 'Explain how the dam is funded'],
    ['Choosing a topic', 'Choose a topic'],
    ['A cooling curve', 'Prepare a cooling curve'],
    ['Staff turnover', 'Draft the “Staff turnover” section'],
    ['The role of the unions', 'Write about the role of the unions'],
  ])('starts %j with a verb', (text, expectedTitle) => {
    expect(formatTitle(text)).toBe(expectedTitle);
  });

  it('keeps the capitals of a name', () => {
    expect(formatTitle('The French Revolution', { partName: 'Part 1' })).toBe(
      'Draft Part 1: the French Revolution',
    );
  });

  it('puts the source of a command after it', () => {
    const title = formatTitle('Plot the trend', {
      activity: 'solve',
      partName: 'Task 2',
      parentName: 'Part 1',
    });

    expect(title).toBe('Plot the trend (Part 1, Task 2)');
  });

  it('names the tutor in place of "me"', () => {
    expect(formatTitle('Email me your topic', { activity: 'send' })).toBe(
      'Email your tutor your topic',
    );
  });

  it('appends the description of a name', () => {
    expect(formatTitle('Method', { description: 'The sample and the measures' })).toBe(
      'Draft the method: the sample and the measures',
    );
  });
});
