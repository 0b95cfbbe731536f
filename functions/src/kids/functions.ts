import { changeKid } from '@overto/domain/kids/changeKid';
import { pairKid } from '@overto/domain/kids/pairKid';
import { callable, userCallable } from '../platform/callable';
import type { Feature } from '../platform/feature';
import { handleChangeKid } from './changeKid';
import { handlePairKid } from './pairKid';

export const kidFunctions: Feature = getServer => ({
  changeKid: userCallable(getServer, changeKid, handleChangeKid),
  pairKid: callable(getServer, pairKid, handlePairKid),
});
