import { useTranslation } from 'react-i18next';
import type { LabeledAction } from '../../components/LabeledAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useSupportAction(): LabeledAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('access.action.support'), onPress: () => navigation.navigate('Support') };
}
