import {createFunctions} from '@servitakt/functions/src/createFunctions';
import {createDevDependencies} from './createDevDependencies';

export const {executeCommands, requestSignInCode, verifySignInCode, jobs} =
  createFunctions({
    secrets: [],
    createDependencies: createDevDependencies,
  });
