import { shortenText } from './shortenText';

describe('shortenText', () => {
  it('keeps text at the limit', () => {
    expect(shortenText('Plot the data', 13)).toBe('Plot the data');
  });

  it('cuts before a subordinate clause', () => {
    expect(shortenText('Estimate the tidal range using the harbour tables', 40)).toBe(
      'Estimate the tidal range',
    );
  });

  it('marks a cut that is not at the end of a clause', () => {
    expect(shortenText('Estimate the mean annual tidal range', 26)).toBe(
      'Estimate the mean annual…',
    );
  });

  it('cuts text that has no spaces', () => {
    expect(shortenText('x'.repeat(20), 5)).toBe('xxxx…');
  });

  it('does not cut inside a list', () => {
    expect(shortenText('Describe the soils, such as clay, loam, chalk and peat', 42)).toBe(
      'Describe the soils',
    );
  });

  it('closes a quotation that it cuts', () => {
    expect(shortenText('Discuss “Every map tells several lies”', 28)).toBe(
      'Discuss “Every map tells…”',
    );
  });
});
