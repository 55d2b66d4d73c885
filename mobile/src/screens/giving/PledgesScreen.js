import { isViewer } from '@household-budget/entities';
import { usePledges } from '../../features/giving/hooks.js';
import { PledgeCard } from '../../features/giving/PledgeCard.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, EmptyState, Loaded, Screen } from '../../shared/ui/index.js';

export default function PledgesScreen({ navigation }) {
  const { me } = useDirectory();
  const add = <Button label="Add pledge" onPress={() => navigation.navigate('NewPledge')} />;
  return (
    <Screen title="Pledges" footer={!isViewer(me) && add}>
      <Loaded query={usePledges()}>
        {(pledges) =>
          pledges.length > 0 ? (
            pledges.map((progress) => <PledgeCard key={progress.pledge.id} progress={progress} />)
          ) : (
            <EmptyState
              icon="🎯"
              title="No pledges yet"
              message="A pledge shows how your giving keeps up with what you meant to give."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
