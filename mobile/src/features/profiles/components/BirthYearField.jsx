import { ChoiceGrid } from '../../../components/shared/ChoiceGrid';
import { ChoiceTile } from '../../../components/shared/ChoiceTile';
import { FormField } from '../../../components/shared/FormField';
import { listBirthYears } from '../../../domain/age';

export function BirthYearField({ nowMs, savedBirthYear, value, onChange, ...fieldProps }) {
  return (
    <FormField label="Birth year" hint="Sets the songs, toothpaste and timer." {...fieldProps}>
      <ChoiceGrid minTileWidth={76} role="radiogroup" aria-label="Birth year">
        {listBirthYears(nowMs, savedBirthYear).map((year) => (
          <ChoiceTile
            key={year}
            label={String(year)}
            isSelected={year === value}
            onPress={() => onChange(year)}
          />
        ))}
      </ChoiceGrid>
    </FormField>
  );
}
