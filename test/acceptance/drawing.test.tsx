import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { scenarios } from '@dev/scenarios/drawing.scenarios';
import { seedMidTerm } from '@dev/scenarios/midTerm';
import { seedPlus } from '@dev/scenarios/plus.scenarios';

import { findNonWorkletCalls } from '../support/findNonWorkletCalls';
import { renderAppWithEditor } from '../support/renderAppWithEditor';

// The hook updates a store in an effect, where the act() that renderAppWithEditor adds is invalid.
// Skia paints nothing under Jest, so test/e2e/drawing.spec.ts checks the tiles.
jest.mock('@/features/drawing/components/canvas/useInkTiles', () => ({ useInkTiles: () => [] }));

async function renderAndOpenDrawing(seedState) {
  const app = await renderAppWithEditor({
    scenario: async (context) => {
      await seedMidTerm(context);
      await seedState?.(context);
    },
  });
  await app.openNote('Microeconomics');
  await app.user.press(screen.getByRole('radio', { name: 'Pad' }));
  return app;
}

async function layOutCanvas() {
  const container = await screen.findByTestId('drawingView');
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  return screen.findByRole('img', { name: /^Drawing/ }, { timeout: 60_000 });
}

function tapCanvas() {
  const { handlers } = getByGestureTestId('drawingPan');
  const touches = [{ id: 0, x: 50, y: 50 }];
  const event = {
    pointerType: PointerType.TOUCH,
    numberOfTouches: 1,
    allTouches: touches,
    changedTouches: touches,
  };
  return act(async () => {
    handlers.onTouchesDown(event);
    handlers.onTouchesUp(event);
  });
}

describe('acceptance check 8: a free user opens a drawing', () => {
  it('shows the paywall', async () => {
    await renderAndOpenDrawing();

    expect(await screen.findByRole('button', { name: /^Get the pass/ })).toBeOnTheScreen();
  });

  it('opens the drawing after a purchase', async () => {
    const { pressButtons } = await renderAndOpenDrawing();

    await pressButtons(/^Get the pass/);

    expect(await layOutCanvas()).toHaveAccessibleName('Drawing, 0 strokes');
  });

  it('shows an existing drawing read-only', async () => {
    await renderAndOpenDrawing(scenarios.drawing);
    const canvas = await layOutCanvas();

    await tapCanvas();

    expect(screen.getByText('View only')).toBeOnTheScreen();
    expect(canvas).toHaveAccessibleName('Drawing, 86 strokes');
  });
});

describe('drawing with Plus', () => {
  it('reports an unsaved stroke until a retry succeeds', async () => {
    const { services, pressButtons } = await renderAndOpenDrawing(seedPlus);
    await layOutCanvas();
    services.sqlDriver.failures.inject('write', { failureCount: 1 });
    await tapCanvas();
    const failureMessage = await screen.findByText('Your latest changes aren’t saved');

    await pressButtons('Try again');

    await waitFor(() => expect(failureMessage).not.toBeOnTheScreen());
  });

  it.each(['Pen', 'Eraser', 'Lasso'])(
    'calls only worklets on the UI thread with the %s',
    async (name) => {
      const { user } = await renderAndOpenDrawing(seedPlus);
      await layOutCanvas();

      await user.press(screen.getByRole('radio', { name }));

      const handlers = ['drawingPan', 'drawingPinch'].map(
        (testId) => getByGestureTestId(testId).handlers,
      );
      expect(findNonWorkletCalls(handlers)).toEqual([]);
    },
  );
});
