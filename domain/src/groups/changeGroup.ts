import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { assigneeRefSchema } from '../tasks/commands';
import { idSchema, nameSchema } from '../text/schemas';
import { GROUP_KINDS } from './group';

export const groupDetailsSchema = z.object({ name: nameSchema, kind: z.enum(GROUP_KINDS) });

export type GroupDetails = z.infer<typeof groupDetailsSchema>;

const members = z.array(assigneeRefSchema).max(LIMITS.groupMembers);

const onGroup = z.object({ groupId: idSchema });

const groupChangeSchema = z.discriminatedUnion('type', [
  // The device makes the id, so a retry makes one group. The caller is its first leader.
  onGroup.extend({ type: z.literal('create'), ...groupDetailsSchema.shape, members }),
  onGroup.extend({ type: z.literal('edit'), ...groupDetailsSchema.shape }),
  onGroup.extend({ type: z.literal('add'), members }),
  onGroup.extend({ type: z.literal('remove'), personId: idSchema }),
  onGroup.extend({ type: z.literal('setLeader'), personId: idSchema, leads: z.boolean() }),
  onGroup.extend({ type: z.literal('leave') }),
  onGroup.extend({ type: z.literal('delete') }),
]);

export type GroupChange = z.infer<typeof groupChangeSchema>;

const leftOutSchema = z.object({ name: z.string(), reason: z.enum(['stopped', 'unknownPerson']) });

/** Someone who was picked and could not be added. The others still are. */
export type LeftOut = z.infer<typeof leftOutSchema>;

export const changeGroup = {
  name: 'changeGroup',
  request: groupChangeSchema,
  response: z.object({ leftOut: z.array(leftOutSchema) }),
} as const satisfies Endpoint;
