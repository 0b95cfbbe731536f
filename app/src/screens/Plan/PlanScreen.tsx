import type { PlannedEvent } from '@overto/domain/plan/planEvent';
import { addDays } from '@overto/domain/time/days';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { useMyself } from '../../hooks/useAcquaintances';
import { useDraft } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useSurroundings';
import { useView } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { EventForm } from './components/EventForm';
import { ProposalStep } from './components/ProposalStep';
import { proposalOf, type Proposal } from './proposal';

const USUAL_NOTICE_IN_DAYS = 28;

/** The event and its edited plan both stay on the device until the group is created. */
export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const myself = useMyself();
  const blank = { description: '', day: addDays(useToday(), USUAL_NOTICE_IN_DAYS), location: '' };
  const [event, setEvent] = useDraft<PlannedEvent>('plan/event', blank);
  const [proposal, setProposal] = useDraft<Proposal | null>('plan/proposal', null);

  // The board opens once this device has the group, which may be after the reply.
  const [createdId, setCreatedId] = useState<string>();
  const groupId = useView(view => view.groups.find(({ id }) => id === createdId)?.id ?? null);
  useEffect(() => {
    if (groupId) navigation.replace('Group', { groupId });
  }, [groupId, navigation]);

  function finish(id: string): void {
    setCreatedId(id);
    setEvent(null);
    setProposal(null);
  }

  if (createdId)
    return (
      <Screen title={t('plan.title')}>
        <Loading />
      </Screen>
    );
  return proposal ? (
    <ProposalStep event={event} proposal={proposal} onChange={setProposal} onCreated={finish} />
  ) : (
    <EventForm
      initial={event}
      onChange={setEvent}
      onPlanned={plan => setProposal(proposalOf(plan, myself))}
    />
  );
}
