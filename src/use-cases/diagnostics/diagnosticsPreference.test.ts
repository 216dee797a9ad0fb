import { createTestContext, restartTestContext } from '@test/support/createTestContext';

import { applyDiagnosticsPreference, setDiagnosticsPreference } from './diagnosticsPreference';

it('enables reporting by default', async () => {
  const context = await createTestContext();

  await applyDiagnosticsPreference(context);

  expect(context.services.diagnostics.isEnabled).toBe(true);
});

it('keeps an opt-out across a restart', async () => {
  const context = await createTestContext();
  await setDiagnosticsPreference(context, false);

  await applyDiagnosticsPreference(await restartTestContext(context));

  expect(context.services.diagnostics.isEnabled).toBe(false);
});
