export const STAMPS_PER_CARD = 10;

/** A chore earns one at most, so its id is the chore's. */
export interface Stamp {
  id: string;
  kidId: string;
  parentId: string;
  taskId: string;
  onTime: boolean;
  at: number;
}

export interface StampCard {
  /** Stamps on the card in hand. A full card stays in hand until the next stamp starts another. */
  stamps: number;
  fullCards: number;
}

export function cardOf(onTimeStamps: number): StampCard {
  return {
    stamps: onTimeStamps === 0 ? 0 : ((onTimeStamps - 1) % STAMPS_PER_CARD) + 1,
    fullCards: Math.floor(onTimeStamps / STAMPS_PER_CARD),
  };
}

export function isOnTime(doneAt: number, dueAt: number | null): boolean {
  return dueAt === null || doneAt <= dueAt;
}
