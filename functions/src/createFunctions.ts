import { describeServer } from '@overto/domain/api/describeServer';
import { accountFunctions } from './accounts/functions';
import { askFunctions } from './assistant/ask/functions';
import { notesFunctions } from './assistant/notes/functions';
import { planFunctions } from './assistant/plan/functions';
import { writerFunctions } from './assistant/writers/functions';
import { deliveryFunctions } from './delivery/functions';
import { digestFunctions } from './digest/functions';
import { groupFunctions } from './groups/functions';
import { kidFunctions } from './kids/functions';
import { linkFunctions } from './links/functions';
import { callable } from './platform/callable';
import type { Feature } from './platform/feature';
import { taskFunctions } from './tasks/functions';
import { translationFunctions } from './translation/functions';

export const createFunctions: Feature = getServer => ({
  ...accountFunctions(getServer),
  ...taskFunctions(getServer),
  ...linkFunctions(getServer),
  ...deliveryFunctions(getServer),
  ...digestFunctions(getServer),
  ...groupFunctions(getServer),
  ...kidFunctions(getServer),
  ...askFunctions(getServer),
  ...notesFunctions(getServer),
  ...writerFunctions(getServer),
  ...planFunctions(getServer),
  ...translationFunctions(getServer),
  describeServer: callable(getServer, describeServer, async ({ settings, translator }) => ({
    sendsTexts: settings.SMS_GATEWAY !== undefined,
    translates: translator !== null,
  })),
});
