import {createFunctions} from '@servitakt/functions/src/createFunctions';
import {createDevDependencies} from './createDevDependencies';

export const {
  executeCommands,
  requestSignInCode,
  verifySignInCode,
  jobs,
  triggers,
} = createFunctions({
  secrets: [],
  createDependencies: createDevDependencies,
});
