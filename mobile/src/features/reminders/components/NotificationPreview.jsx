import { FormField } from '../../../components/shared/FormField';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { addNotificationContent } from '../../../domain/reminders';

export function NotificationPreview({ reminder, child }) {
  const { title, body } = addNotificationContent(reminder, child);
  return (
    <FormField label="What it will say" hint={`Tapping it opens ${child.name}’s home screen.`}>
      <MenuGroup>
        <MenuRow icon="bell-ring" tone="pink" title={title} detail={body} />
      </MenuGroup>
    </FormField>
  );
}
