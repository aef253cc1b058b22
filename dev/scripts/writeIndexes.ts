import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {queryCatalog} from '@servitakt/domain';
import {ROOT_DIRECTORY} from '../environment/settings';
import {buildIndexes} from '../indexes/buildIndexes';

writeFileSync(
  join(ROOT_DIRECTORY, 'firestore.indexes.json'),
  `${JSON.stringify(buildIndexes(queryCatalog), null, 2)}\n`,
);
