import { ChoiceGrid } from '../../../components/shared/ChoiceGrid';
import { ChoiceTile } from '../../../components/shared/ChoiceTile';
import { FormField } from '../../../components/shared/FormField';
import {
  abbreviateWeekday,
  ALL_WEEKDAYS,
  describeWeekdays,
  getWeekdayName,
  toggleWeekday,
} from '../../../domain/reminders';

export function WeekdaysField({ value, onChange, ...fieldProps }) {
  const isEveryDay = value.length === ALL_WEEKDAYS.length;
  return (
    <FormField label="Repeat" hint={describeWeekdays(value)} {...fieldProps}>
      <ChoiceGrid minTileWidth={80}>
        {ALL_WEEKDAYS.map((weekday) => (
          <ChoiceTile
            key={weekday}
            role="checkbox"
            label={abbreviateWeekday(weekday)}
            aria-label={getWeekdayName(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleWeekday(value, weekday))}
          />
        ))}
        <ChoiceTile
          role="checkbox"
          label="All"
          aria-label="All days"
          isSelected={isEveryDay}
          onPress={() => onChange(isEveryDay ? [] : ALL_WEEKDAYS)}
        />
      </ChoiceGrid>
    </FormField>
  );
}
