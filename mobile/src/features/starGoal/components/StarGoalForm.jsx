import { TREATS } from '../../../catalog/rewards';
import { Button } from '../../../components/shared/Button';
import { ChoiceGrid } from '../../../components/shared/ChoiceGrid';
import { ChoiceTile } from '../../../components/shared/ChoiceTile';
import { DiscardChangesDialog } from '../../../components/shared/DiscardChangesDialog';
import { FormField } from '../../../components/shared/FormField';
import { Screen } from '../../../components/shared/Screen';
import { TextField } from '../../../components/shared/TextField';
import { countDaysToFill, starGoalFieldsSchema } from '../../../domain/starGoal';
import { useForm } from '../../../hooks/useForm';
import { useSave } from '../../../hooks/useSave';
import { saveStarGoal } from '../../../store/thunks/starGoals';

const TARGET_OPTIONS = [12, 24, 42, 60, 84, 180];
const NEW_GOAL = { treatId: TREATS[0].id, title: TREATS[0].name, targetStars: 42 };

export function StarGoalForm({ child, goal, header, onSaved }) {
  const save = useSave();
  const { treatId, title, targetStars } = goal ?? NEW_GOAL;
  const { hasChanges, scrollRef, getFieldProps, validateValues } = useForm(starGoalFieldsSchema, {
    treatId,
    title,
    targetStars,
  });
  const [treatField, titleField, targetField] = ['treatId', 'title', 'targetStars'].map(
    getFieldProps,
  );

  function selectTreat(treat) {
    treatField.onChange(treat.id);
    const isTitleTyped =
      titleField.value !== '' && !TREATS.some(({ name }) => name === titleField.value);
    if (!isTitleTyped) {
      titleField.onChange(treat.name);
    }
  }

  async function saveGoal() {
    const goalFields = validateValues();
    if (!goalFields) {
      return;
    }
    const { isSaved } = await save(saveStarGoal(child.id, goalFields));
    if (isSaved) {
      onSaved();
    }
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={<Button label="Save goal" icon="check-bold" onPress={saveGoal} />}
    >
      <TextField label="Treat" hint="Pick one below, or use your own words." {...titleField} />
      <FormField label="Picture">
        <ChoiceGrid minTileWidth={80} role="radiogroup" aria-label="Picture">
          {TREATS.map((treat) => (
            <ChoiceTile
              key={treat.id}
              label={treat.shortName}
              imageKey={`treats/${treat.id}`}
              isSelected={treat.id === treatField.value}
              onPress={() => selectTreat(treat)}
            />
          ))}
        </ChoiceGrid>
      </FormField>
      <FormField label="Stars to fill the jar" hint="Days are for brushing twice a day.">
        <ChoiceGrid minTileWidth={100} role="radiogroup" aria-label="Stars to fill the jar">
          {TARGET_OPTIONS.map((starCount) => (
            <ChoiceTile
              key={starCount}
              label={`${starCount} stars`}
              detail={`${countDaysToFill(starCount)} days`}
              isSelected={starCount === targetField.value}
              onPress={() => targetField.onChange(starCount)}
            />
          ))}
        </ChoiceGrid>
      </FormField>
      <DiscardChangesDialog hasChanges={hasChanges} />
    </Screen>
  );
}
