import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** On a wide window, a list's address also names the task that is open beside it. */
type WithPane<Params = object> = Params & { task?: string };

export const AREAS = ['Mine', 'HandedOff', 'Groups', 'Kids', 'Settings'] as const;

export type Area = (typeof AREAS)[number];

/** Every screen and its parameters. Kept apart from the navigator, which imports the screens. */
export type Routes = {
  SignIn: undefined;
  KidPairing: undefined;
  Chores: undefined;

  Mine: WithPane | undefined;
  HandedOff: WithPane | undefined;
  NeedsYou: WithPane | undefined;
  Person: WithPane<{ personId: string }>;
  Task: { taskId: string };
  NewTask:
    { text?: string; personId?: string; groupId?: string; day?: string; time?: string } | undefined;
  EditTask: { taskId: string };
  /** `also` lists, with commas between, more of the same person's tasks to cover. */
  CheckIn: { taskId: string; also?: string };
  Unsent: undefined;

  Groups: undefined;
  NewGroup: undefined;
  Group: WithPane<{ groupId: string }>;
  GroupMembers: { groupId: string };
  Kids: undefined;
  Kid: { kidId: string };

  Ask: WithPane | undefined;
  PasteNotes: undefined;
  Review: undefined;
  OneOnOne: { personId?: string } | undefined;
  Week: undefined;
  Plan: undefined;
  GroupSummary: { groupId: string };

  Settings: undefined;
  SettingsPage: { page: string };
};

export const PANE_HOSTS: (keyof Routes)[] = [
  'Mine',
  'HandedOff',
  'NeedsYou',
  'Person',
  'Group',
  'Ask',
];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // React Navigation's way to give `useNavigation` the app's routes.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
