import { ESSAY_BRIEF, LONG_BRIEF, PROJECT_BRIEF, PROSE_BRIEF } from '@dev/scenarios/sampleBriefs';

import { buildPdf } from '../support/buildBriefFiles';
import { defineScreenStates } from '../support/defineScreenStates';
import { attachBrief, openBriefInput } from '../support/planningActions';
import { pressButton } from '../support/pressButtons';

const ESSAY_PAGE = ESSAY_BRIEF.split('\n');

async function submitBrief(page, text) {
  await openBriefInput(page);
  await page.getByLabel('Or paste its text').fill(text);
  await pressButton(page, 'Find the parts');
}

async function proposePlan(page, text) {
  await submitBrief(page, text);
  await pressButton(page, /^Plan \d+ parts/);
}

async function openPlan(page) {
  await page.getByRole('tab', { name: 'To-dos' }).click();
  await pressButton(page, /^Market failure essay, /);
  await pressButton(page, 'Open plan');
  await page.getByRole('button', { name: 'Plan options' }).waitFor();
}

async function selectStepAction(page, actionName) {
  await pressButton(page, 'Find sources');
  await pressButton(page, actionName);
}

const scenario = 'mid-term,plus';

defineScreenStates('brief', [
  { name: 'input', scenario, prepare: openBriefInput },
  {
    name: 'reading',
    scenario,
    prepare: async (page) => {
      // Withholds the extractor's messages after the second page.
      await page.evaluate(() => {
        const stopLateMessage = (event) => {
          if (/"pageNumber":[3-9]|"extracted"/.test(event.data)) event.stopImmediatePropagation();
        };
        window.addEventListener('message', stopLateMessage, true);
      });
      await attachBrief(page, 'ECON201 coursework.pdf', buildPdf([ESSAY_PAGE, [], [], [], []]));
      await page.getByText('Reading page 2 of 5').waitFor();
    },
  },
  {
    name: 'attached',
    scenario,
    prepare: async (page) => {
      await attachBrief(page, 'ECON201 coursework.pdf', buildPdf([ESSAY_PAGE]));
      await page.getByText('Ready to plan').waitFor();
    },
  },
  {
    name: 'unreadable',
    scenario,
    prepare: async (page) => {
      await attachBrief(page, 'Scan.pdf', buildPdf([[]]));
      await page.getByText('This PDF is a scan').waitFor();
    },
  },
  { name: 'no-date', scenario, prepare: (page) => submitBrief(page, 'Write an essay on tariffs.') },
  { name: 'refusal', scenario, prepare: (page) => submitBrief(page, 'Write my essay on tariffs') },
]);

function buildPartsState(name, text, prepare) {
  return {
    name,
    scenario,
    prepare: async (page) => {
      await submitBrief(page, text);
      await page.getByRole('checkbox').last().waitFor();
      await prepare?.(page);
    },
  };
}

defineScreenStates('parts', [
  buildPartsState('long-brief', LONG_BRIEF),
  buildPartsState('suggested', PROJECT_BRIEF),
  buildPartsState('none-suggested', PROSE_BRIEF),
  buildPartsState('work-kind', ESSAY_BRIEF, (page) => pressButton(page, 'Kind of work')),
  buildPartsState('word-count', ESSAY_BRIEF, (page) => pressButton(page, 'Word count')),
  buildPartsState('typed-part', PROSE_BRIEF, async (page) => {
    await pressButton(page, 'Type a part');
    await page.getByLabel('Part', { exact: true }).fill('Two farmers’ diaries (600 words)');
    await pressButton(page, 'Save');
  }),
]);

defineScreenStates('proposal', [
  { name: 'steps', scenario, prepare: (page) => proposePlan(page, ESSAY_BRIEF) },
  {
    name: 'replaced-plan',
    scenario: 'plan-accepted,plus',
    prepare: async (page) => {
      await proposePlan(page, ESSAY_BRIEF);
      await pressButton(page, 'Add 9 steps to my weeks');
      await page.getByText('Earlier plan replaced').waitFor();
    },
  },
  {
    name: 'overloaded',
    scenario,
    prepare: (page) => proposePlan(page, LONG_BRIEF.replace('12 March', '6 February')),
  },
  { name: 'interim-deadlines', scenario, prepare: (page) => proposePlan(page, PROJECT_BRIEF) },
  {
    name: 'under-three-days',
    scenario,
    prepare: (page) => proposePlan(page, ESSAY_BRIEF.replace('Wednesday 24', 'Friday 5')),
  },
  {
    name: 'smaller-step',
    scenario,
    prepare: async (page) => {
      await proposePlan(page, ESSAY_BRIEF);
      await selectStepAction(page, 'Make it smaller');
    },
  },
]);

function buildPlanState(name, prepare) {
  return {
    name,
    scenario: 'plan-accepted,plus',
    prepare: async (page) => {
      await openPlan(page);
      await prepare?.(page);
    },
  };
}

defineScreenStates('plan', [
  buildPlanState('accepted'),
  buildPlanState('step-menu', (page) => pressButton(page, 'Find sources')),
  buildPlanState('smaller-step', (page) => selectStepAction(page, 'Make it smaller')),
  buildPlanState('edit-step', (page) => selectStepAction(page, 'Edit or change week')),
  buildPlanState('change-parts', async (page) => {
    await pressButton(page, 'Plan options');
    await pressButton(page, 'Change the parts');
  }),
  {
    name: 'overdue-row',
    scenario: 'plan-behind,plus',
    prepare: (page) => page.getByRole('tab', { name: 'To-dos' }).click(),
  },
  buildPlanState('brief-text', async (page) => {
    await pressButton(page, 'Plan options');
    await pressButton(page, 'Read the brief');
  }),
  { name: 'without-plus', scenario: 'plan-accepted', prepare: openPlan },
  { name: 'behind-schedule', scenario: 'plan-behind,plus', prepare: openPlan },
  { name: 'steps-completed', scenario: 'plan-steps-completed,plus', prepare: openPlan },
  { name: 'deadline-passed', scenario: 'plan-deadline-passed,plus', prepare: openPlan },
  {
    name: 'change-deadline',
    scenario: 'plan-deadline-passed,plus',
    prepare: async (page) => {
      await openPlan(page);
      await pressButton(page, 'Change the deadline');
      await page.getByRole('radio', { name: '1 more week' }).click();
    },
  },
  { name: 'deadline-moved', scenario: 'plan-deadline-moved,plus', prepare: openPlan },
]);
