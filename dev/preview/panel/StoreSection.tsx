import type { ReactElement } from 'react';
import type { FakeBillingService } from '../../services/FakeBillingService';
import { bindField, Section, Select } from './controls';

export function StoreSection({ billing }: { billing: FakeBillingService }): ReactElement {
  const purchases = billing.listPurchases();
  const hasPendingPayment = purchases.some(({ state }) => state === 'pending');
  const hasRenewal = purchases.some(
    ({ state, isAutoRenewing }) => state === 'purchased' && isAutoRenewing,
  );
  return (
    <Section title="Store">
      <Select
        label="Billing"
        options={{ available: 'Available', error: 'Failing', unavailable: 'No store' }}
        {...bindField(billing, 'storeState')}
      />
      <Select
        label="Next purchase"
        options={{
          success: 'Succeeds',
          cancelled: 'Is cancelled',
          pending: 'Is pending',
          error: 'Fails',
        }}
        {...bindField(billing, 'outcome')}
      />
      <div className="buttons">
        {hasPendingPayment && (
          <>
            <button onClick={() => billing.completePendingPayments()}>Complete payment</button>
            <button onClick={() => billing.cancelPendingPayments()}>Cancel payment</button>
          </>
        )}
        {hasRenewal && <button onClick={() => billing.cancelRenewals()}>Cancel renewal</button>}
      </div>
    </Section>
  );
}
