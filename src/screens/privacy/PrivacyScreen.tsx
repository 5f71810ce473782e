import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { FactList } from './FactList';
import { PrivacyFacts } from './PrivacyFacts';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const disclaimer = t('settings.privacy.disclaimer', { returnObjects: true });
  return (
    <Screen header={<BackHeader title={t('settings.privacy.title')} />}>
      <FactList
        title={disclaimer.title}
        tone="warning"
        facts={[
          { icon: 'information-outline', ...disclaimer.independence },
          { icon: 'file-document-alert-outline', ...disclaimer.terms },
          { icon: 'steering', ...disclaimer.adults },
        ]}
      />
      <PrivacyFacts />
    </Screen>
  );
}
