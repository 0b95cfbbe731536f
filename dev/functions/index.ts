import { flow } from 'es-toolkit';
import { createFunctions } from '../../functions/src/createFunctions';
import { startInstance } from '../../functions/src/startInstance';
import { fakeBilling } from './fakePurchase';
import { withDemoTranslator } from './withDemoTranslator';

const getServer = flow(startInstance(), withDemoTranslator);

export = { ...createFunctions(getServer), ...fakeBilling(getServer) };
