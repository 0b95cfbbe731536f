/** About 2,000 tokens. Some model servers silently cut a prompt at twice that. */
const PART_LENGTH = 6_000;

/** A longer paragraph is broken, at the end of a sentence where it has one. */
const LINE = /.{1,800}$|.{1,800}[.!?](?= )|.{1,800}/gmu;

/** Enough for a heading and a table's header. */
const CONTEXT_LINES = 2;

export interface NotesPart {
  lines: string[];
  /** How many of the first lines are repeated from an earlier part, only to explain the rest. */
  repeated: number;
}

/** Splits notes between lines. A part that starts inside a block repeats that block's opening. */
export function splitNotes(notes: string): NotesPart[] {
  let part: NotesPart = { lines: [], repeated: 0 };
  const parts = [part];
  let length = 0;
  for (const block of notes.split(/\n\s*\n/)) {
    const lines = block.match(LINE) ?? [];
    for (const [index, line] of lines.entries()) {
      if (length + line.length > PART_LENGTH) {
        const opening = lines.slice(0, Math.min(index, CONTEXT_LINES));
        part = { lines: opening, repeated: opening.length };
        parts.push(part);
        length = 0;
      }
      part.lines.push(line);
      length += line.length + 1;
    }
  }
  return parts;
}
