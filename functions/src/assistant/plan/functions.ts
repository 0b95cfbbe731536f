import { planEvent } from '@overto/domain/plan/planEvent';
import type { Feature } from '../../platform/feature';
import { assistantCallable } from '../assistantCallable';
import { handlePlanEvent } from './planEvent';

export const planFunctions: Feature = getServer => ({
  planEvent: assistantCallable(getServer, planEvent, 'plan', handlePlanEvent),
});
