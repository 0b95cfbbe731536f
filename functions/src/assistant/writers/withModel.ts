import { reasonOf } from '@overto/domain/api/failure';
import type { Server } from '../../platform/server';
import type { AssistantModel } from '../model/assistantModel';

/** Null when no model is set or it can't be reached, so that the built-in draft stands. */
export async function withModel<T>(
  { model }: Pick<Server, 'model'>,
  job: (model: AssistantModel) => Promise<T>,
): Promise<T | null> {
  try {
    return model && (await job(model));
  } catch (error) {
    if (reasonOf(error) === 'modelUnavailable') return null;
    throw error;
  }
}
