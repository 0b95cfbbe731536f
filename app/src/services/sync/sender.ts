import { reasonOf } from '@overto/domain/api/failure';
import type { CommandResult } from '@overto/domain/sync/submitCommands';
import { isWaiting, type Change } from '../../repositories/outbox';
import { Backoff } from './backoff';
import { nextBatch, SUSPECT_AFTER_STRIKES } from './nextBatch';
import type { Replica } from './replica';

interface Lane<C extends Change> {
  carries(change: Change): change is C;
  send(changes: C[]): Promise<CommandResult[]>;
  isOpen(): boolean;
  /** The server has been heard from, and the outbox shows what it said. */
  onAnswer(): void;
  onAccountGone(): void;
}

/** Drains one kind of change from the outbox, a batch at a time. Only an answer ends an entry. */
export class Sender<C extends Change> {
  private readonly backoff = new Backoff();
  private flight: object | null = null;

  constructor(
    private readonly replica: Replica,
    private readonly lane: Lane<C>,
  ) {}

  /** After a change of network, the batch in flight may never be answered. Sending it again is safe. */
  restart(): void {
    this.flight = null;
    this.backoff.reset();
    void this.flush();
  }

  async flush(): Promise<void> {
    const { replica, lane } = this;
    if (this.flight || !lane.isOpen()) return;
    const batch = nextBatch(
      replica.state.outbox.filter(entry => isWaiting(entry) && lane.carries(entry.change)),
    );
    if (batch.length === 0) return;

    const flight = (this.flight = {});
    const answer = await lane
      .send(batch.map(({ change }) => change).filter(lane.carries))
      .catch(reasonOf);
    if (this.flight !== flight) return;
    this.flight = null;

    if (answer === 'signedOut') return lane.onAccountGone();
    if (typeof answer === 'string') {
      // No entry is to blame for the network.
      replica.strike(batch, answer === 'offline' ? 0 : 1);
      if (answer !== 'offline') lane.onAnswer();
      return this.backoff.schedule(() => this.flush());
    }
    replica.answer(batch, answer);
    // The server works again, so what failed only in company goes together, and makes one email.
    replica.pardon(replica.state.outbox.filter(({ strikes }) => strikes === SUSPECT_AFTER_STRIKES));
    lane.onAnswer();
    this.backoff.reset();
    await this.flush();
  }
}
