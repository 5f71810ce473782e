import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactList } from './FactList';

/** What stays on the phone, and everything that is ever sent. A new request field belongs here. */
export function PrivacyFacts(): ReactElement {
  const { t } = useTranslation();
  const local = t('settings.privacy.local', { returnObjects: true });
  const sent = t('settings.privacy.sent', { returnObjects: true });
  return (
    <>
      <FactList
        title={local.title}
        tone="success"
        facts={[
          { icon: 'shield-lock-outline', ...local.offers },
          { icon: 'cellphone-screenshot', ...local.captures },
          { icon: 'toggle-switch-outline', ...local.setup },
        ]}
      />
      <FactList
        title={sent.title}
        tone="violet"
        facts={[
          { icon: 'key-outline', ...sent.licence },
          { icon: 'gift-outline', ...sent.trial },
          { icon: 'receipt-text-outline', ...sent.subscription },
          { icon: 'message-text-outline', ...sent.support },
        ]}
      />
    </>
  );
}
