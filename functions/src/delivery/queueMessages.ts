import type { TaskEffect } from '../tasks/change';

export const queueMessages: TaskEffect = () => Promise.resolve();
