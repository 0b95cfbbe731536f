import { translateTask } from '@overto/domain/translation/translateTask';
import { assistantCallable } from '../assistant/assistantCallable';
import type { Feature } from '../platform/feature';
import { handleTranslateTask } from './translateTask';

export const translationFunctions: Feature = getServer => ({
  translateTask: assistantCallable(getServer, translateTask, 'translate', handleTranslateTask),
});
