import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { isRuleComplete } from '../../domain/rule/Rule';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootState } from '../../redux/AppStore';
import type { RuleDraft } from './RuleEditor';

const SAVE_STATE_STYLES = {
  saved: { icon: 'check', tone: 'success' },
  typing: { icon: 'pencil-outline', tone: 'neutral' },
  unsaved: { icon: 'alert-circle-outline', tone: 'danger' },
  incomplete: { icon: 'alert-circle-outline', tone: 'warning' },
} as const;

function selectSaveState(
  { rule, storage }: RootState,
  phase: RuleDraft['phase'],
): keyof typeof SAVE_STATE_STYLES {
  if (phase === 'typing') return 'typing';
  if (!isRuleComplete(rule)) return 'incomplete';
  return phase === 'clean' && !storage.hasFailedWrite ? 'saved' : 'unsaved';
}

export function SaveStatePill({ phase }: Pick<RuleDraft, 'phase'>): ReactElement {
  const { t } = useTranslation();
  const saveState = useAppSelector(state => selectSaveState(state, phase));
  return (
    <View accessible aria-live="polite">
      <Pill {...SAVE_STATE_STYLES[saveState]} label={t(`rules.saveState.${saveState}`)} />
    </View>
  );
}
