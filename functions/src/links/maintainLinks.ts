import type { TaskEffect } from '../tasks/change';

export const maintainLinks: TaskEffect = () => Promise.resolve();
