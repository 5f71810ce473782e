import type { ReactElement } from 'react';
import type { CardState, OfferCard } from '../phone/FakeDriverApp';

const STATE_LABELS: Record<CardState, string> = {
  open: 'Not tapped',
  tapped: 'Tapped',
  assigned: 'Tapped, ride assigned',
  unavailable: 'Tapped, ride gone',
  expired: 'Expired',
};

export function OfferCardView({ card }: { card: OfferCard | null }): ReactElement {
  if (!card) return <p className="offer empty hint">The offer and Laqta’s tap appear here.</p>;
  const { offer, state } = card;
  return (
    <article className="offer" aria-label="Offer card">
      <div className="row">
        <strong>
          {offer.fare === null ? 'No fare shown' : `${offer.fare.toFixed(2)} ${offer.currency}`}
        </strong>
        <span role="status" className={`pill ${state}`}>
          {STATE_LABELS[state]}
        </span>
      </div>
      <p className="hint">
        {offer.pickupMin} min · {offer.distanceKm} km to the pickup
      </p>
      <p className="address pickup">
        <bdi>{offer.pickup}</bdi>
      </p>
      <p className="address destination">
        <bdi>{offer.destination}</bdi>
      </p>
    </article>
  );
}
