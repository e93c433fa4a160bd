import { ChoiceGrid } from '../../../components/shared/ChoiceGrid';
import { ChoiceTile } from '../../../components/shared/ChoiceTile';
import { FormField } from '../../../components/shared/FormField';
import { DURATIONS_SEC, formatDuration, getAutoSec } from '../../../domain/duration';
import { MAX_LEVEL } from '../../../domain/levels';

function describeAutoDuration(level, birthYear, nowMs) {
  if (birthYear === null) {
    return 'Auto builds up to that, level by level.';
  }
  const currentSec = getAutoSec({ level, birthYear }, nowMs);
  const longestSec = getAutoSec({ level: MAX_LEVEL, birthYear }, nowMs);
  const growth =
    currentSec < longestSec ? ` and grows with each level to ${formatDuration(longestSec)}` : '';
  const ageLimit = longestSec < DURATIONS_SEC.at(-1) ? ', the limit before age 4' : '';
  return `Auto is ${formatDuration(currentSec)} now${growth}${ageLimit}.`;
}

export function DurationField({ level, birthYear, nowMs, value, onChange, ...fieldProps }) {
  return (
    <FormField
      label="Brushing time"
      hint={`Dentists advise two minutes. ${describeAutoDuration(level, birthYear, nowMs)}`}
      {...fieldProps}
    >
      <ChoiceGrid minTileWidth={100} role="radiogroup" aria-label="Brushing time">
        <ChoiceTile label="Auto" isSelected={value === null} onPress={() => onChange(null)} />
        {DURATIONS_SEC.map((durationSec) => (
          <ChoiceTile
            key={durationSec}
            label={formatDuration(durationSec)}
            isSelected={durationSec === value}
            onPress={() => onChange(durationSec)}
          />
        ))}
      </ChoiceGrid>
    </FormField>
  );
}
