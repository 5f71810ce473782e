import { useTranslation } from 'react-i18next';
import type { LabeledAction } from '../../components/LabeledAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function usePlansAction(): LabeledAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('access.action.seePlans'), onPress: () => navigation.popTo('Access') };
}
