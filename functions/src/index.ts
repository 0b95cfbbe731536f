import { createFunctions } from './createFunctions';
import { startInstance } from './startInstance';

export = createFunctions(startInstance());
