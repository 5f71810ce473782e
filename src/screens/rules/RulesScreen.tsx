import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { STATUS_STYLES } from '../../components/statusStyles';
import { TitleHeader } from '../../components/TitleHeader';
import { WriteFailureBanner } from '../../components/WriteFailureBanner';
import { isRuleComplete } from '../../domain/rule/Rule';
import { useAppSelector } from '../../hooks/useAppSelector';
import { FareCard } from './FareCard';
import { PickupCard } from './PickupCard';
import { RulePreview } from './RulePreview';
import { SaveStatePill } from './SaveStatePill';
import { useRuleEditor } from './useRuleEditor';

function RulesForm(): ReactElement {
  const { t } = useTranslation();
  const editing = useRuleEditor();
  const isFareSet = useAppSelector(state => isRuleComplete(state.rule));
  const { phase } = editing.draft;
  return (
    <Screen>
      <TitleHeader
        title={t('rules.title')}
        subtitle={t('rules.subtitle')}
        trailing={<SaveStatePill phase={phase} />}
      />
      <WriteFailureBanner />
      {phase === 'interrupted' && (
        <Banner
          tone="warning"
          icon="pencil-off-outline"
          title={t('rules.interrupted.title')}
          message={t('rules.interrupted.message')}
        />
      )}
      <FareCard {...editing} />
      {!isFareSet && (
        <Banner {...STATUS_STYLES.fare_not_set} message={t('status.banner.fare_not_set.message')} />
      )}
      <PickupCard {...editing} />
      {isFareSet && <RulePreview />}
    </Screen>
  );
}

/** A country change resets the rule, so it also starts a new form. */
export function RulesScreen(): ReactElement {
  const country = useAppSelector(state => state.settings.country);
  return <RulesForm key={country} />;
}
