import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';

import { findPastedBriefError, WritingRequestError } from './pastedBriefErrors';

describe('findPastedBriefError', () => {
  it.each([
    'Write my essay on tariffs',
    'please do my stats homework',
    'Write this report for me',
    'Hi, can you write an essay on tariffs?',
    'Give me the answers',
    'I’d like you to write an essay on tariffs.',
    `Can you write my essay?\n${ESSAY_BRIEF}`,
    `Do this for me:\n${ESSAY_BRIEF}`,
    `${ESSAY_BRIEF}\nCould you just write it?`,
  ])('refuses request %#', (text) => {
    expect(findPastedBriefError(text)).toBeInstanceOf(WritingRequestError);
  });

  it.each([
    'Write an essay on tariffs.',
    'Please write a 2,000-word report and email me a copy.',
    'Can you write a function that sorts in place?',
    'Asking a chatbot to “write my essay” is misconduct.',
    'Help me plan my essay on tariffs.',
    'Send me a draft by Friday.',
  ])('accepts %j', (text) => {
    expect(findPastedBriefError(text)).toBeNull();
  });

  it.each([
    'I’d like you to write an essay on market failure.',
    'I want you to answer these questions in pairs.',
    'Write a briefing for me, as if I were the minister.',
    'Give me a draft by Friday.',
  ])('accepts a whole brief whose tutor says %j', (sentence) => {
    expect(findPastedBriefError(`${sentence}\n${ESSAY_BRIEF}\n${sentence}`)).toBeNull();
  });

  it('asks for a brief when the text is blank', () => {
    expect(findPastedBriefError(' \n').userMessage).toBe('Attach the brief or paste its text.');
  });

  it('accepts 500 KB', () => {
    expect(findPastedBriefError('a'.repeat(500 * 1024))).toBeNull();
  });

  it('names the limit for more than 500 KB', () => {
    expect(findPastedBriefError('a'.repeat(500 * 1024 + 1)).userMessage).toContain('500 KB');
  });
});
