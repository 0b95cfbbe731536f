import { HOUR } from '@overto/domain/time/durations';
import { keyedHash } from '../platform/hash';
import type { Server } from '../platform/server';

const TICKET_LIFETIME = HOUR;

function ticketUntil(server: Server, email: string, expiresAt: number): string {
  return `${expiresAt}.${keyedHash(server, 'signUpTicket', email, String(expiresAt))}`;
}

/** A signed proof of an address, which lasts while a newcomer chooses a name. */
export function issueTicket(server: Server, email: string): string {
  return ticketUntil(server, email, server.now() + TICKET_LIFETIME);
}

export function isTicketFor(server: Server, email: string, ticket: string): boolean {
  const expiresAt = Number.parseInt(ticket, 10);
  const expected = ticketUntil(server, email, expiresAt);
  // Comparing their hashes keeps the time taken from hinting at the signature.
  return expiresAt > server.now() && keyedHash(server, ticket) === keyedHash(server, expected);
}
