import type { ComponentType } from 'react';
import { onDemand } from '../components/OnDemand/onDemand';
import type { Routes, ScreenProps } from '../routes';
import { TaskScreen } from '../screens/Task/TaskScreen';
import { TaskListScreen } from '../screens/TaskList/TaskListScreen';

export type Audience = 'guest' | 'kid' | 'user';

type Screens = {
  [Name in keyof Routes]?: { path: string; component: ComponentType<ScreenProps<Name>> };
};

/** A screen that is loaded after start-up. */
function later<Name extends string, Props extends object>(
  path: string,
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
): { path: string; component: ComponentType<Props> } {
  return { path, component: onDemand(async () => (await load())[name]) };
}

export const FIRST_SCREENS = { guest: 'SignIn', kid: 'Chores', user: 'Mine' } as const;

/** Each screen with its address, which is the same on the web and in a phone's link. */
export const SCREENS: Record<Audience, Screens> = {
  user: {
    Mine: { path: '', component: TaskListScreen },
    HandedOff: { path: 'handed-off', component: TaskListScreen },
    Task: { path: 'tasks/:taskId', component: TaskScreen },
    NewTask: later('new', 'NewTaskScreen', () => import('../screens/TaskForm/NewTaskScreen')),
    NeedsYou: later(
      'needs-you',
      'NeedsYouScreen',
      () => import('../screens/NeedsYou/NeedsYouScreen'),
    ),
    Ask: later('ask', 'AskScreen', () => import('../screens/Ask/AskScreen')),
    EditTask: later(
      'tasks/:taskId/edit',
      'EditTaskScreen',
      () => import('../screens/TaskForm/EditTaskScreen'),
    ),
    CheckIn: later(
      'tasks/:taskId/check-in',
      'CheckInScreen',
      () => import('../screens/CheckIn/CheckInScreen'),
    ),
    Person: later(
      'people/:personId',
      'PersonScreen',
      () => import('../screens/Person/PersonScreen'),
    ),
    Unsent: later('unsent', 'UnsentScreen', () => import('../screens/Unsent/UnsentScreen')),
    Groups: later('groups', 'GroupsScreen', () => import('../screens/Groups/GroupsScreen')),
    NewGroup: later(
      'groups/new',
      'NewGroupScreen',
      () => import('../screens/Groups/NewGroupScreen'),
    ),
    Group: later('groups/:groupId', 'GroupScreen', () => import('../screens/Groups/GroupScreen')),
    GroupMembers: later(
      'groups/:groupId/members',
      'GroupMembersScreen',
      () => import('../screens/Groups/GroupMembersScreen'),
    ),
    GroupSummary: later(
      'groups/:groupId/summary',
      'GroupSummaryScreen',
      () => import('../screens/Writers/GroupSummaryScreen'),
    ),
    Kids: later('kids', 'KidsScreen', () => import('../screens/Kids/KidsScreen')),
    Kid: later('kids/:kidId', 'KidScreen', () => import('../screens/Kids/KidScreen')),
    PasteNotes: later(
      'paste-notes',
      'PasteNotesScreen',
      () => import('../screens/PasteNotes/PasteNotesScreen'),
    ),
    Review: later('review', 'ReviewScreen', () => import('../screens/Writers/ReviewScreen')),
    OneOnOne: later(
      'one-on-one',
      'OneOnOneScreen',
      () => import('../screens/Writers/OneOnOneScreen'),
    ),
    Week: later('week', 'WeekScreen', () => import('../screens/Writers/WeekScreen')),
    Plan: later('plan', 'PlanScreen', () => import('../screens/Plan/PlanScreen')),
    Settings: later(
      'settings',
      'SettingsScreen',
      () => import('../screens/Settings/SettingsScreen'),
    ),
    SettingsPage: later(
      'settings/:page',
      'SettingsPageScreen',
      () => import('../screens/Settings/SettingsPageScreen'),
    ),
  },
  guest: {
    // It stands in for any address and leaves it in the bar, so signing in opens what was asked for.
    SignIn: later('*', 'SignInScreen', () => import('../screens/SignIn/SignInScreen')),
    KidPairing: later(
      'kid',
      'KidPairingScreen',
      () => import('../screens/KidDevice/KidPairingScreen'),
    ),
  },
  kid: {
    Chores: later('chores', 'ChoresScreen', () => import('../screens/KidDevice/ChoresScreen')),
  },
};
