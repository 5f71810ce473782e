import { shallowEqual } from 'react-redux';
import type { Currency } from '../../domain/money';
import { normalizeText } from '../../domain/normalizeText';
import type { RuleValues } from '../../domain/rule/Rule';
import type { RuleForm } from '../../domain/rule/validateRuleForm';
import type { AppStore } from '../../redux/AppStore';
import { saveRule } from '../../redux/ruleSlice';
import type { CancelTimeout } from '../../services/Clock';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { createRuleForm, parseRuleParts } from './ruleForm';

const IDLE_SAVE_DELAY_MS = 1500;
const TRAILING_SEPARATOR = /[.,]$/;

export type RuleField = Exclude<keyof RuleForm, 'fareMode'>;

export interface RuleDraft {
  form: RuleForm;
  /**
   * `clean`: the form shows the rule in force. `typing`: a valid value awaits its save.
   * `invalid`: an edit was refused. `interrupted`: typing was cut short and has been undone.
   */
  phase: 'clean' | 'typing' | 'invalid' | 'interrupted';
}

/** Decides when the form's text becomes the rule, so that no half-typed value stays in force. */
export class RuleEditor {
  private draft: RuleDraft;
  /** The rule before the focused field's first keystroke. Idle saves do not replace it. */
  private ruleBeforeTyping: RuleValues | null = null;
  private cancelIdleSave: CancelTimeout | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly store: AppStore,
    private readonly services: Pick<Services, 'clock' | 'device'>,
  ) {
    this.draft = { form: createRuleForm(this.getRule(), this.getCurrency()), phase: 'clean' };
  }

  readonly getDraft = (): RuleDraft => this.draft;

  readonly addListener = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  typeText(field: RuleField, text: string): void {
    this.cancelIdleSave?.();
    this.ruleBeforeTyping ??= this.getRule();
    const form = { ...this.draft.form, [field]: text };
    const { fare, pickup } = parseRuleParts(form, this.getCurrency());
    const isValid = (field === 'maxPickupMin' ? pickup : fare) !== null;
    this.setDraft({ form, phase: isValid ? 'typing' : 'invalid' });

    if (!isValid) this.applyRule(this.ruleBeforeTyping);
    else if (!TRAILING_SEPARATOR.test(normalizeText(text))) this.scheduleIdleSave();
  }

  /** On blur and Done. Valid text is rewritten as it was read, so `2,5` becomes `2.500`. */
  finishTyping(): void {
    if (!this.ruleBeforeTyping) return;
    this.selectValues({});
    if (this.draft.phase === 'invalid') this.services.device.triggerHaptic('error');
  }

  /** For modes, chips and steppers, which save at once. */
  selectValues(values: Partial<RuleForm>): void {
    this.cancelIdleSave?.();
    this.saveForm({ ...this.draft.form, ...values });
    this.ruleBeforeTyping = null;
    if (this.draft.phase === 'clean') this.resetForm('clean');
  }

  /** Undoes unsaved typing, including the idle saves of its earlier digits. */
  interruptTyping(): void {
    const { ruleBeforeTyping } = this;
    this.cancelIdleSave?.();
    this.ruleBeforeTyping = null;
    if (this.draft.phase !== 'typing' || !ruleBeforeTyping) return;
    this.applyRule(ruleBeforeTyping);
    this.resetForm('interrupted');
  }

  /** Shows the rule in force. */
  resetForm(phase: 'clean' | 'interrupted'): void {
    this.setDraft({ form: createRuleForm(this.getRule(), this.getCurrency()), phase });
  }

  private scheduleIdleSave(): void {
    const { lastOffers } = this.store.getState().pipeline;
    this.cancelIdleSave = this.services.clock.scheduleTimeout(() => {
      // An offer in an overlay covers the field while this app stays in the foreground.
      const hasOfferArrived = this.store.getState().pipeline.lastOffers !== lastOffers;
      if (hasOfferArrived) this.interruptTyping();
      else this.saveForm(this.draft.form);
    }, IDLE_SAVE_DELAY_MS);
  }

  private saveForm(form: RuleForm): void {
    const { fare, pickup } = parseRuleParts(form, this.getCurrency());
    const hasChanged = this.applyRule({ ...this.getRule(), ...fare, ...pickup });
    if (hasChanged) this.services.device.triggerHaptic('success');
    this.setDraft({ form, phase: fare && pickup ? 'clean' : 'invalid' });
  }

  /** Returns whether `rule` differed from the rule in force. */
  private applyRule(rule: RuleValues): boolean {
    const hasChanged = !shallowEqual(rule, this.getRule());
    if (hasChanged) this.store.dispatch(saveRule(rule));
    return hasChanged;
  }

  private getRule(): RuleValues {
    const { fareMode, minFare, maxFare, maxPickupMin } = this.store.getState().rule;
    return { fareMode, minFare, maxFare, maxPickupMin };
  }

  private getCurrency(): Currency {
    return this.store.getState().settings.currency;
  }

  private setDraft(draft: RuleDraft): void {
    this.draft = draft;
    this.listeners.forEach(listener => listener());
  }
}
