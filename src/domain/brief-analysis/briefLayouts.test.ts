import { listStepTitles } from '@test/support/planningFixtures';

describe('the parts of a brief', () => {
  it('finds numbered sections after a numbered policy heading in plain text', () => {
    const titles = listStepTitles(
      '1. Safety',
      'Wear goggles.',
      '2. The report',
      '2.1 Method',
      'The rig.',
      '2.2 Results',
      'The readings.',
    );

    expect(titles).toContain('Draft the results: the readings');
  });

  it.each(['Conclusion (approx. 200 words): the verdict.', 'Conclusion (approx. 200 words).'])(
    'finds the section %j',
    (line) => {
      const titles = listStepTitles('Structure:', 'Introduction (200 words): the aim.', line);

      expect(titles).toContainEqual(expect.stringMatching(/^Draft the conclusion/));
    },
  );

  it('gives a section the command that the brief sets for it', () => {
    const titles = listStepTitles('# Lab', '## Method', 'Describe the rig.', '## Results');

    expect(titles).toContain('Draft the method: describe the rig');
  });

  it('titles a named part by its command', () => {
    const titles = listStepTitles('Item 1: Survey', 'Measure the site.', 'Item 2: Costs');

    expect(titles).toContain('Measure the site (Item 1: Survey)');
  });

  it('splits one of five parts into its commands', () => {
    const otherParts = [2, 3, 4, 5].map((number) => `Stage ${number}: Drawings`);

    const titles = listStepTitles('Stage 1', 'Size the beam. Size the column.', ...otherParts);

    expect(titles).toContain('Size the column (Stage 1)');
  });

  it.each([
    ['With your code, turn in a logbook.', 'Draft a logbook'],
    ['Submit a video by 19/03/2027.', 'Prepare a video'],
    ['Each member must also complete a peer assessment form.', 'Complete a peer assessment form'],
  ])('does not take %j for a detail of the last part', (line, expectedTitle) => {
    expect(listStepTitles('Task 1: Parser', 'Task 2: Printer', line)).toContain(expectedTitle);
  });

  it('keeps a subject whose name ends in a word of marking', () => {
    const titles = listStepTitles('It must cover:', '- Credit scoring: two models', '- Fraud');

    expect(titles.join()).toContain('Credit scoring');
  });

  it('reads a list whose numbers have no punctuation', () => {
    const titles = listStepTitles('# Report', 'Outline\n1 Market size\n2 Entry mode\n3 Risks');

    expect(titles).toContain('Draft the “Entry mode” section');
  });

  it('reads any symbol as a bullet', () => {
    expect(listStepTitles('✅ Clean the data\n✅ Fit the model')).toContain('Clean the data');
  });

  it('reads a weekly schedule that is aligned with spaces', () => {
    const titles = listStepTitles('# Project', 'Week 3    Schematic\nWeeks 4-5    Firmware');

    expect(titles).toContain('Work on “Firmware”');
  });

  it('ignores a question for extra credit', () => {
    const titles = listStepTitles(
      '1. Prove the lemma.',
      '2. Find the limit.',
      '3. (Extra credit) Find the bound.',
    );

    expect(titles.join()).not.toContain('bound');
  });

  it('reads a section whose heading joins the task to a policy', () => {
    const titles = listStepTitles('## Deliverables and weighting', '- A poster', '- A video');

    expect(titles).toContain('Prepare a video');
  });

  it('takes the only list for the task although no cue introduces it', () => {
    const titles = listStepTitles('The council needs to understand:', '- Flood risk', '- Traffic');

    expect(titles.join()).toContain('Flood risk');
  });

  it.each([
    ['sources', '- Smith (2019)', '- Jones (2021)'],
    ['facts', '- The tenant left in May.', '- The roof leaks.'],
  ])('does not take a list of %s for the task', (_, ...items) => {
    const task = 'Write an essay on leases.';

    expect(listStepTitles(task, 'Some context:', ...items)).toEqual(listStepTitles(task));
  });

  it('omits a bench procedure beside the questions on it', () => {
    const titles = listStepTitles(
      '## Procedure',
      '1. Weigh the sample.\n2. Place it in the oven.',
      '## Questions',
      '1. Plot the curve.\n2. Find the gradient.\n3. Estimate the error.',
    );

    expect(titles.join()).not.toContain('oven');
  });

  it('ignores set-up commands', () => {
    const titles = listStepTitles('## Getting started', '1. Fork the repository.', '2. Run make.');

    expect(titles.join()).not.toContain('Fork');
  });
});

describe('the general steps', () => {
  it('has no introduction when the parts carry all the marks', () => {
    const titles = listStepTitles(
      'Word limit: 2,000 words',
      'Part A (60 marks)',
      'Advise the tenant.',
      'Part B (40 marks)',
      'Advise the landlord.',
    );

    expect(titles.join()).not.toContain('introduction');
  });

  it('does not plan the last of several pieces as an essay', () => {
    const titles = listStepTitles(
      'Prepare a skeleton argument. Compile a bundle of cases. Write a short reflection.',
    );

    expect(titles).toEqual([
      'Prepare a skeleton argument',
      'Compile a bundle of cases',
      'Write a short reflection',
      'Check the assignment against the brief',
      'Tidy up and submit the assignment',
    ]);
  });

  it('still drafts an essay whose brief lists only a thesis and reading', () => {
    const titles = listStepTitles(
      'Write an essay. Develop a thesis about the sonnet. Engage with one published critic.',
    );

    expect(titles).toContain('Draft the first half of your argument for the essay');
  });

  it('has no check of citations when the brief needs no sources', () => {
    const titles = listStepTitles('Write an essay on free will. You do not need outside sources.');

    expect(titles.join()).not.toContain('citations');
  });
});
