import type { ReactElement } from 'react';
import type { FakeServices } from '../../services/createFakeServices';
import type { ServerKind } from '../../services/FakeNetworkService';
import { writeServerKind } from '../serverQuery';
import { bindField, Section, Select } from './controls';
import { DemoKeyList } from './DemoKeyList';

function selectServer({ network }: FakeServices, serverKind: ServerKind): void {
  network.serverKind = serverKind;
  writeServerKind(serverKind);
}

export function ServerSection({ services }: { services: FakeServices }): ReactElement {
  const { network, server } = services;
  return (
    <Section title="Licence server">
      <Select
        label="Server"
        options={{ real: 'Real', in_memory: 'In-memory' }}
        value={network.serverKind}
        onChange={serverKind => selectServer(services, serverKind)}
      />
      {network.serverKind === 'in_memory' ? (
        <Select
          label="Responses"
          options={{
            normal: 'Normal',
            slow: 'Slow',
            down: 'Down',
            refuse: 'Refuse',
            rate_limited: 'Too many tries',
          }}
          {...bindField(server, 'mode')}
        />
      ) : (
        <p className="hint">Only the in-memory server can fail on demand and follow the clock.</p>
      )}
      <DemoKeyList services={services} />
    </Section>
  );
}
