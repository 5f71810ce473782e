import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatRemainingTime } from '../../i18n/durationFormat';
import { selectAccess } from '../../redux/selectors/statusSelectors';

export function AccessPill(): ReactElement {
  const { t } = useTranslation();
  const access = useVisibleSelector(selectAccess);
  const isAutoRenewing = useAppSelector(state => state.licence.isAutoRenewing);
  const icon = access.kind === 'trial' ? 'gift-outline' : 'key-outline';
  const remainingTime = formatRemainingTime(t, access.remainingMs);
  switch (access.state) {
    case 'active': {
      const isSubscribed = access.kind === 'subscription' && isAutoRenewing;
      return (
        <Pill
          tone="accent"
          icon={icon}
          label={isSubscribed ? t('home.access.subscribed') : remainingTime}
        />
      );
    }
    case 'ending_soon':
      return <Pill tone="warning" icon={icon} label={remainingTime} />;
    case 'grace':
      return <Pill tone="warning" icon={icon} label={t('home.access.grace')} />;
    default:
      return <Pill tone="danger" icon="lock-outline" label={t(`home.access.${access.state}`)} />;
  }
}
