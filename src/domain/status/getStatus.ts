import { COUNTRIES } from '../country';
import type { DecisionContext } from '../offer/evaluateOffer';
import type { Source } from '../offer/Offer';
import { isRuleComplete } from '../rule/Rule';
import { isSourceEnabled } from '../settings/Settings';
import type { ServiceState, Status } from './Status';

export interface StatusInput extends DecisionContext {
  serviceState: ServiceState;
  installedSources: Source[];
  hasUnreadableSource: boolean;
}

export function getStatus(input: StatusInput): Status {
  const { serviceState, settings, rule, hasAccess, installedSources, hasUnreadableSource } = input;
  const sources = COUNTRIES[settings.country].sources.filter(source =>
    installedSources.includes(source),
  );
  if (serviceState === 'off' || !settings.disclosureAccepted) return 'service_off';
  if (serviceState === 'disconnected') return 'service_not_responding';
  if (!settings.running) return 'paused';
  if (!isRuleComplete(rule)) return 'fare_not_set';
  if (!hasAccess) return 'no_access';
  if (sources.length === 0) return 'apps_not_installed';
  if (!sources.some(source => isSourceEnabled(settings, source))) return 'apps_off';
  return hasUnreadableSource ? 'app_unreadable' : 'running';
}
