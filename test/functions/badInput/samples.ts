import { NEW_THREAD } from '@overto/domain/ask/ask';
import { only } from '@overto/domain/ask/query';
import { newId } from '../../support/makers';
import type { Circle } from './circle';

const text = 'Soon';
const language = 'en';
const timeZone = 'Europe/Madrid';
const due = { day: '2027-02-01', time: '09:30' };
const period = { from: '2027-01-01', to: '2027-01-31' };

const pick = (kind: string, { id }) => ({ kind, id, name: 'Sam' });

function commandsOn(records: Circle['records']) {
  const { member, mailed, kid, group, request, given, received, finished, byText } = records;
  const fields = { title: text, details: text, due, sourceLang: language, groupId: group.id };
  const details = { name: 'Sam', email: 'sam@example.com', phone: '+12025550199', language };
  const chore = { ...fields, groupId: null };
  return [
    { type: 'savePerson', personId: mailed.id, details },
    { type: 'create', taskId: newId(), fields, assignee: pick('account', member) },
    { type: 'create', taskId: newId(), fields: chore, assignee: pick('kid', kid) },
    { type: 'edit', taskId: byText.id, fields },
    { type: 'reassign', taskId: given.id, assignee: pick('contact', mailed) },
    { type: 'answer', taskId: given.id, requestId: request.id, accept: true },
    { type: 'reopen', taskId: finished.id },
    ...['cancel', 'delete', 'resend', 'markShared'].map(type => ({ type, taskId: byText.id })),
    ...['open', 'start', 'done', 'askReopen'].map(type => ({ type, taskId: received.id })),
    { type: 'handBack', taskId: received.id, text },
    { type: 'askTime', taskId: received.id, due, text },
    { type: 'checkIn', taskId: given.id, text, language },
    ...['note', 'chat'].map(type => ({ type, taskId: given.id, text })),
  ];
}

/** Requests that a circle's owner may send, by callable: one for each form that it takes. */
export function samplesFor({ records, keys }: Circle, senderId: string): Record<string, object[]> {
  const { owner, member, mailed, texted, kid, group, given, received, byText } = records;
  const { token, code, ticket, pairingCode } = keys;
  const { email } = owner;
  const groupId = group.id;
  const people = [{ id: member.id, name: 'Ben' }];
  const members = [pick('account', member), pick('contact', mailed)];
  const known = { locale: 'en-US', people, groups: [{ id: groupId, name: 'Launch' }] };
  const queries = [
    { kind: 'assignee', id: member.id },
    { kind: 'group', id: groupId },
    { kind: 'due', ...period },
    { kind: 'closed', ...period },
    { kind: 'topic', words: 'call' },
  ].map(condition => ({ filters: [only(condition)], claims: [], rank: null, focus: 'list' }));

  return {
    describeServer: [{}],
    requestCode: [{ email, language }],
    verifyCode: [{ email, code }],
    createAccount: [{ email, ticket, displayName: 'Ana', language, timeZone }],
    exportData: [
      { wanted: ['users', 'tasks', 'groups'].map(section => ({ section, after: null })) },
      { wanted: [{ section: 'tasks', after: `tasks/${given.id}` }] },
      { wanted: [{ section: 'marks', after: `users/${owner.id}/marks/${given.id}` }] },
      { wanted: [{ section: 'notesElsewhere', after: `tasks/${given.id}/events/1` }] },
    ],
    previewDeletion: [{}],
    deleteAccount: [{}],
    submitCommands: commandsOn(records).map(command => ({
      senderId,
      sentAt: 2,
      commands: [{ id: newId(), at: 1, ...command }],
    })),
    getLink: [{ token, language, translate: true }],
    updateLink: [
      ...[
        { type: 'done' },
        { type: 'note', text },
        { type: 'handBack', text },
        { type: 'askTime', due, text },
      ].map(change => ({ token, language, changes: [{ id: newId(), change }] })),
      { token, language, stopped: true },
    ],
    prepareText: [{ personId: texted.id, taskIds: [byText.id] }],
    manageStops: [
      { action: 'list' },
      { action: 'stop', taskId: received.id },
      { action: 'allow', senderId: member.id },
    ],
    changeGroup: [
      { type: 'create', groupId: newId(), name: text, kind: 'team', members },
      { type: 'edit', groupId, name: text, kind: 'event' },
      { type: 'add', groupId, members },
      { type: 'remove', groupId, personId: member.id },
      { type: 'setLeader', groupId, personId: member.id, leads: true },
      ...['leave', 'delete'].map(type => ({ type, groupId })),
    ],
    changeKid: [
      { type: 'add', name: 'Leo', requestId: 'leo' },
      { type: 'rename', kidId: kid.id, name: 'Mia' },
      ...['newCode', 'unpair', 'remove'].map(type => ({ type, kidId: kid.id })),
    ],
    pairKid: [{ code: pairingCode, installId: newId(), timeZone, language }],
    ask: [
      { question: 'What does Ben have?', meant: [member.id] },
      ...queries.map(query => ({ query })),
    ].map(turn => ({ turn, thread: NEW_THREAD, ...known })),
    draftFromNotes: [{ text: 'Ben to send the deck by 3/4', locale: 'en-US', people }],
    draftCheckIn: [{ taskIds: [given.id] }],
    writeReport: [
      { kind: 'review', ...period },
      { kind: 'oneOnOne', groupId, personId: member.id, companyValues: 'Candour' },
      { kind: 'week' },
      { kind: 'summary', groupId },
    ],
    planEvent: ['Lisbon', { latitude: 38.7, longitude: -9.1 }].map(location => ({
      description: 'A picnic',
      day: due.day,
      location,
    })),
    translateTask: [{ taskId: given.id }],
  };
}
