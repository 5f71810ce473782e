import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/RowContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CURRENCIES } from '../../domain/money';
import { isRuleComplete, type FareMode } from '../../domain/rule/Rule';
import { validateRuleForm } from '../../domain/rule/validateRuleForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatFareRule } from '../../i18n/ruleFormat';
import { selectCurrency } from '../../redux/selectors/settingsSelectors';
import { spacing } from '../../theme';
import { RuleErrors } from './RuleErrors';
import { RuleInput } from './RuleInput';
import type { RuleEditing } from './useRuleEditor';

const FARE_MODES: FareMode[] = ['min', 'range', 'any'];

export function FareCard(editing: RuleEditing): ReactElement {
  const { t } = useTranslation();
  const rule = useAppSelector(state => state.rule);
  const currency = useAppSelector(selectCurrency);
  const { form } = editing.draft;
  const { decimalCount, fareLimit } = CURRENCIES[currency];
  const unit = t(`offer.currency.${currency}`);
  const isFareSet = isRuleComplete(rule);

  const { errors } = validateRuleForm(form, currency);
  // Before the first fare is set, a blank field is a prompt rather than a mistake.
  const [minFareError, maxFareError] = [errors.minFare, errors.maxFare].map(error =>
    error === 'required' && !isFareSet ? null : error,
  );
  const messages = [...new Set([minFareError, maxFareError])].flatMap(error =>
    error
      ? [t(`rules.fare.error.${error}`, { count: decimalCount, fareLimit, currency: unit })]
      : [],
  );

  return (
    <Card>
      <RowContent
        icon="cash"
        tone="success"
        title={t('rules.fare.title')}
        subtitle={t(`rules.fare.description.${form.fareMode}`)}
      />
      <SegmentedControl
        label={t('rules.fare.title')}
        options={FARE_MODES.map(value => ({ value, label: t(`rules.fare.mode.${value}`) }))}
        value={form.fareMode}
        onChange={fareMode => editing.editor.selectValues({ fareMode })}
      />
      {form.fareMode !== 'any' && (
        <View style={styles.fields}>
          <RuleInput
            {...editing}
            field="minFare"
            label={t(form.fareMode === 'min' ? 'rules.fare.minimum' : 'rules.fare.from')}
            unit={unit}
            isInvalid={Boolean(minFareError)}
          />
          {form.fareMode === 'range' && (
            <RuleInput
              {...editing}
              field="maxFare"
              label={t('rules.fare.to')}
              unit={unit}
              isInvalid={Boolean(maxFareError)}
            />
          )}
        </View>
      )}
      <RuleErrors
        messages={messages}
        ruleInForce={isFareSet ? formatFareRule(t, rule, currency) : null}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: spacing.medium } });
