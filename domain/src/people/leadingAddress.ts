import { readAddress } from '../words/readAddress';
import type { Address } from './person';

const LEAD = /^\s*([^\s@]{1,64}@[^\s@:,]{1,255}|[+(\d][\d ().-]{5,20}\d)[:,]?\s+(?:to\s+)?/;

/** The email address or mobile number that a line starts with, and the words after it. */
export function leadingAddress(
  line: string,
  region: string,
): (Address & { written: string; rest: string }) | null {
  const [lead = '', written = ''] = LEAD.exec(line) ?? [];
  const address = readAddress(written, region);
  return 'problem' in address ? null : { ...address, written, rest: line.slice(lead.length) };
}
