import { translateTask } from '@overto/domain/translation/translateTask';
import { proCallable } from '../assistant/assistantCallable';
import type { Feature } from '../platform/feature';
import { handleTranslateTask } from './translateTask';

export const translationFunctions: Feature = getServer => ({
  translateTask: proCallable(getServer, translateTask, handleTranslateTask),
});
