import type { TaskEffect } from '../tasks/change';

export const stampChore: TaskEffect = () => Promise.resolve();
