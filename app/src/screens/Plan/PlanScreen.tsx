import type { PlannedEvent } from '@overto/domain/plan/planEvent';
import { addDays } from '@overto/domain/time/days';
import type { ReactElement } from 'react';
import { useMyself } from '../../hooks/useAcquaintances';
import { useDraft } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useSurroundings';
import { EventForm } from './components/EventForm';
import { ProposalStep } from './components/ProposalStep';
import { proposalOf, type Proposal } from './proposal';

const USUAL_NOTICE_IN_DAYS = 28;

/** The event and its edited plan both stay on the device until the group is created. */
export function PlanScreen(): ReactElement {
  const myself = useMyself();
  const blank = { description: '', day: addDays(useToday(), USUAL_NOTICE_IN_DAYS), location: '' };
  const [event, setEvent] = useDraft<PlannedEvent>('plan/event', blank);
  const [proposal, setProposal] = useDraft<Proposal | null>('plan/proposal', null);

  function forget(): void {
    setEvent(null);
    setProposal(null);
  }

  return proposal ? (
    <ProposalStep event={event} proposal={proposal} onChange={setProposal} onCreated={forget} />
  ) : (
    <EventForm
      initial={event}
      onChange={setEvent}
      onPlanned={plan => setProposal(proposalOf(plan, myself))}
    />
  );
}
