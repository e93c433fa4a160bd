import { Button } from '../../../components/shared/Button';
import { Card } from '../../../components/shared/Card';
import { StateView } from '../../../components/shared/StateView';
import { useOpenHome } from '../../../hooks/useOpenHome';

export function NoSessionsCard({ child }) {
  const openHome = useOpenHome();
  return (
    <Card variant="parent">
      <StateView
        imageKey="spots/no-sessions"
        title="No brushing yet"
        message={`${child.name}’s mornings and evenings will show up here after the first brush.`}
      >
        <Button label="Brush together" variant="secondary" onPress={() => openHome(child.id)} />
      </StateView>
    </Card>
  );
}
