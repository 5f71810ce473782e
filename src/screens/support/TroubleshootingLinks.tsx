import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TroubleshootingLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, history, setup, capture } = t('settings.support.troubleshooting', {
    returnObjects: true,
  });
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        <ListRow
          {...history}
          icon="history"
          tone="accent"
          onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
        />
        <ListRow
          {...setup}
          icon="cellphone-cog"
          tone="accent"
          onPress={() => navigation.navigate('Setup')}
        />
        <ListRow
          {...capture}
          icon="cellphone-screenshot"
          tone="accent"
          onPress={() => navigation.navigate('Capture')}
        />
      </RowGroup>
    </>
  );
}
