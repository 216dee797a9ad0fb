import type { ReactElement } from 'react';

import { SelectField } from './SelectField';
import type { PreviewControls } from '../browser/previewControls';

export function StoreControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { purchases } = controls.services;

  function refundPurchases(): void {
    for (const { productId } of purchases.ownedPurchases) purchases.refundPurchase(productId);
    controls.resumeApp();
  }

  return (
    <fieldset>
      <legend>Store</legend>
      <SelectField
        label="Connection"
        options={['connected', 'unreachable', 'unresponsive']}
        value={purchases.connectionState}
        onChange={(connectionState) => Object.assign(purchases, { connectionState })}
      />
      <SelectField
        label="Next result"
        options={['purchased', 'pending', 'canceled', 'refused', 'unanswered']}
        value={purchases.purchaseStatus}
        onChange={(purchaseStatus) => Object.assign(purchases, { purchaseStatus })}
      />
      <button onClick={() => purchases.approvePendingPurchase()}>
        Approve the pending purchase
      </button>
      <button onClick={refundPurchases}>Refund all purchases</button>
    </fieldset>
  );
}
