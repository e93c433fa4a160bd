import { CATEGORIES } from '../../../catalog/categories';
import { ChoiceGrid } from '../../../components/shared/ChoiceGrid';
import { ChoiceTile } from '../../../components/shared/ChoiceTile';
import { FormField } from '../../../components/shared/FormField';
import { useServices } from '../../../services/ServicesContext';

export function TopicsField({ value: topicIds, onChange, ...fieldProps }) {
  const { audio } = useServices();

  function toggleTopic(topicId) {
    if (topicIds.includes(topicId)) {
      onChange(topicIds.filter((id) => id !== topicId));
    } else {
      audio.speakPrompt(`category-${topicId}`);
      onChange([...topicIds, topicId]);
    }
  }

  return (
    <FormField label="Favorite topics" hint="Fun Facts come from these." {...fieldProps}>
      <ChoiceGrid minTileWidth={82}>
        {CATEGORIES.map(({ id, name }) => (
          <ChoiceTile
            key={id}
            role="checkbox"
            label={name}
            imageKey={`categories/${id}`}
            isSelected={topicIds.includes(id)}
            onPress={() => toggleTopic(id)}
          />
        ))}
      </ChoiceGrid>
    </FormField>
  );
}
