import type { ReactElement } from 'react';
import type { Currency } from '../../../src/domain/money';
import type { OfferValues } from '../../screens/offerScreens';

type CustomOffer = Pick<OfferValues, 'fare' | 'pickupMin' | 'pickup' | 'destination'>;

interface Props {
  currency: Currency;
  onSend: (offer: CustomOffer) => void;
}

function readOffer(form: HTMLFormElement): CustomOffer {
  const fields = Object.fromEntries(new FormData(form)) as Record<keyof CustomOffer, string>;
  return { ...fields, fare: Number(fields.fare), pickupMin: Number(fields.pickupMin) };
}

export function CustomOfferForm({ currency, onSend }: Props): ReactElement {
  return (
    <details>
      <summary>Custom offer</summary>
      <form
        onSubmit={event => {
          event.preventDefault();
          onSend(readOffer(event.currentTarget));
        }}
      >
        <label className="row">
          Fare in {currency}
          <input name="fare" type="number" min="0" step="0.01" defaultValue="5" required />
        </label>
        <label className="row">
          Minutes to pickup
          <input name="pickupMin" type="number" min="0" defaultValue="3" required />
        </label>
        <label className="row">
          Pickup
          <input name="pickup" dir="auto" defaultValue="City centre" required />
        </label>
        <label className="row">
          Destination
          <input name="destination" dir="auto" defaultValue="Airport" required />
        </label>
        <div className="buttons">
          <button>Send custom offer</button>
        </div>
      </form>
    </details>
  );
}
