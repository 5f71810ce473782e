import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { RadioGroup } from '../../components/RadioGroup';
import { RowContent } from '../../components/RowContent';
import { PICKUP_LIMIT_RANGE } from '../../domain/rule/Rule';
import { parsePickupLimitInput } from '../../domain/rule/validateRuleForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatPickupLimit } from '../../i18n/ruleFormat';
import { spacing } from '../../theme';
import { RuleErrors } from './RuleErrors';
import { RuleInput } from './RuleInput';
import type { RuleEditing } from './useRuleEditor';

const PRESET_LIMITS = [3, 5, 8, 12, null];
/** What either stepper selects when there is no limit to step from. */
const INITIAL_LIMIT = 5;

export function PickupCard(editing: RuleEditing): ReactElement {
  const { t } = useTranslation();
  const savedLimit = useAppSelector(state => state.rule.maxPickupMin);
  const { value, error } = parsePickupLimitInput(editing.draft.form.maxPickupMin);
  const limit = error ? savedLimit : value;

  function selectLimit(newLimit: number | null): void {
    editing.editor.selectValues({ maxPickupMin: String(newLimit ?? '') });
  }

  function stepLimit(minuteCount: number): void {
    selectLimit(limit === null ? INITIAL_LIMIT : limit + minuteCount);
  }

  return (
    <Card>
      <RowContent
        icon="clock-outline"
        tone="warning"
        title={t('rules.pickup.title')}
        subtitle={t('rules.pickup.description')}
      />
      <View style={styles.stepper}>
        <IconButton
          variant="square"
          icon="minus"
          label={t('rules.pickup.decrease')}
          isDisabled={limit === PICKUP_LIMIT_RANGE.min}
          onPress={() => stepLimit(-1)}
        />
        <RuleInput
          {...editing}
          field="maxPickupMin"
          label={t('rules.pickup.field')}
          unit={t('rules.pickup.unit', { count: value ?? 0 })}
          isInvalid={error !== null}
        />
        <IconButton
          variant="square"
          icon="plus"
          label={t('rules.pickup.increase')}
          isDisabled={limit === PICKUP_LIMIT_RANGE.max}
          onPress={() => stepLimit(1)}
        />
      </View>
      <RuleErrors
        messages={error ? [t(`rules.pickup.error.${error}`, PICKUP_LIMIT_RANGE)] : []}
        ruleInForce={formatPickupLimit(t, savedLimit)}
      />
      <RadioGroup label={t('rules.pickup.title')} style={styles.chips}>
        {PRESET_LIMITS.map(preset => (
          <Chip
            key={String(preset)}
            label={preset === null ? t('rules.summary.noLimit') : String(preset)}
            accessibilityLabel={formatPickupLimit(t, preset)}
            isSelected={!error && value === preset}
            onPress={() => selectLimit(preset)}
          />
        ))}
      </RadioGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  // The negative margin offsets the touch padding round each chip.
  chips: { flexDirection: 'row', margin: -spacing.extraSmall },
});
