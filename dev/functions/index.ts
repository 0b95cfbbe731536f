import { createFunctions } from '../../functions/src/createFunctions';
import { startInstance } from '../../functions/src/startInstance';
import { fakeBilling } from './fakePurchase';

const getServer = startInstance();

export = { ...createFunctions(getServer), ...fakeBilling(getServer) };
