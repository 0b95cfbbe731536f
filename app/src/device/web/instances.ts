import type { Instances } from '../ports';

export const instances: Instances = {
  exclusively: async (name, job) => navigator.locks.request(name, job),
};
