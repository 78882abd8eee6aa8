import { getPresetPeriod } from '@parafa/domain/reports';

/** The first and last day of the chosen period. `from` and `to` count only for `custom`. */
export function resolvePeriod({ preset, from, to }, today) {
  return preset === 'custom' ? { from, to } : getPresetPeriod(preset, today);
}
