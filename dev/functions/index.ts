import {createFunctions} from '@servitakt/functions/src/createFunctions';
import {createDevDependencies} from './createDevDependencies';

export const {
  answerInvitation,
  changePassword,
  executeCommands,
  getListPrices,
  requestSignInCode,
  testMailbox,
  verifySignInCode,
  jobs,
  triggers,
} = createFunctions({
  secrets: [],
  createDependencies: createDevDependencies,
});
