import { useState, type ReactElement } from 'react';
import type { Source } from '../../../src/domain/offer/Offer';
import { getAllowedSources } from '../../../src/domain/settings/Settings';
import { ruleSlice } from '../../../src/redux/ruleSlice';
import { settingsSlice } from '../../../src/redux/settingsSlice';
import {
  createSampleOffer,
  SAMPLE_KINDS,
  type SampleKind,
  type SampleOffer,
} from '../../demo/createSampleOffer';
import { getSampleRoute } from '../../demo/getSampleRoute';
import type { PreviewPhone } from '../phone/PreviewPhone';
import { readStoredSlice } from '../phone/readStoredSlice';
import { bindField, Section, Select } from './controls';
import { CustomOfferForm } from './CustomOfferForm';
import { OfferCardView } from './OfferCardView';

const KIND_LABELS: Record<SampleKind, string> = {
  matching: 'Matching',
  cheap: 'Cheap',
  far: 'Far',
  unreadable: 'Unreadable',
};
const KM_PER_MINUTE = 0.4;
const ROUTE_INDEX_KEY = 'laqta-preview-route-index';

/** Each offer gets the next route, also after a reload, or the app would take it for a duplicate. */
function takeRouteIndex(): number {
  const routeIndex = Number(sessionStorage.getItem(ROUTE_INDEX_KEY));
  sessionStorage.setItem(ROUTE_INDEX_KEY, String(routeIndex + 1));
  return routeIndex;
}

export function DriverAppsSection({ phone }: { phone: PreviewPhone }): ReactElement {
  const [source, setSource] = useState<Source>('A');
  const { accessibility, device, storage } = phone.services;
  const driverApp = phone.driverApps[source];
  const settings = readStoredSlice(storage, settingsSlice);
  const rule = readStoredSlice(storage, ruleSlice);
  const isRead = accessibility.state === 'running' && getAllowedSources(settings).includes(source);

  function sendOffer(offer: SampleOffer): void {
    driverApp.showOffer({
      currency: settings.currency,
      distanceKm: Number((offer.pickupMin * KM_PER_MINUTE).toFixed(1)),
      ...getSampleRoute(takeRouteIndex(), settings.country, settings.language ?? device.language),
      ...offer,
    });
  }

  return (
    <Section title="Driver apps">
      <Select
        label="Send an offer from"
        options={{ A: 'Driver App A', B: 'Driver App B' }}
        value={source}
        onChange={setSource}
      />
      <div className="buttons">
        {SAMPLE_KINDS.map(kind => {
          const offer = createSampleOffer(kind, rule, settings.country);
          return (
            <button
              key={kind}
              disabled={!offer}
              title={offer ? undefined : 'The current rule has no such limit'}
              onClick={offer ? () => sendOffer(offer) : undefined}
            >
              {KIND_LABELS[kind]}
            </button>
          );
        })}
      </div>
      <OfferCardView card={driverApp.card} />
      {!isRead && <p className="hint">Laqta is not reading this app at the moment.</p>}
      <Select
        label="After a tap"
        options={{ assign: 'Assigns the ride', unavailable: 'Ride is gone', ignore: 'No response' }}
        {...bindField(driverApp, 'tapResponse')}
      />
      <CustomOfferForm currency={settings.currency} onSend={sendOffer} />
    </Section>
  );
}
