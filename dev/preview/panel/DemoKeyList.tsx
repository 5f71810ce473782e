import type { ReactElement } from 'react';
import { normalizeKey } from '../../../src/domain/licence/licenceKey';
import { DEMO_KEYS } from '../../server/BackendState';
import type { FakeServices } from '../../services/createFakeServices';

/** The app's Paste button reads the phone's clipboard, and the keyboard reads the browser's. */
function copyKey({ device }: FakeServices, key: string): Promise<void> {
  device.clipboardText = key;
  return window.parent.navigator.clipboard.writeText(key);
}

export function DemoKeyList({ services }: { services: FakeServices }): ReactElement {
  const { backend, device, network, server } = services;
  const isInMemory = network.serverKind === 'in_memory';
  const revokedKeys = backend.keys.filter(({ isRevoked }) => isRevoked).map(({ key }) => key);
  return (
    <details>
      <summary>Demo keys</summary>
      {DEMO_KEYS.map(({ key, durationDays, revoked }) => {
        const isRevoked = isInMemory ? revokedKeys.includes(normalizeKey(key)) : revoked;
        return (
          <div key={key} className="row key">
            <code>{key}</code>
            <span className="hint">{isRevoked ? 'revoked' : `${durationDays} d`}</span>
            {isInMemory && !isRevoked && (
              <button className="link" onClick={() => server.revokeKey(key)}>
                Revoke
              </button>
            )}
            <button className="link" onClick={() => void copyKey(services, key)}>
              {device.clipboardText === key ? 'Copied' : 'Copy'}
            </button>
          </div>
        );
      })}
    </details>
  );
}
