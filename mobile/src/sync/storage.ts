import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Session} from '@app/firebase/authGateway';

type StorageArea = 'cache' | 'queue' | 'drafts';

/** Device data is kept per user, so that one account never sees another's. */
export function getKeyPrefix(
  area: StorageArea,
  {tenantId, userId}: Pick<Session, 'tenantId' | 'userId'>,
): string {
  return `${area}:${tenantId}:${userId}:`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
}

export async function readItems(
  prefix: string,
): Promise<{key: string; json: string}[]> {
  const items = await AsyncStorage.multiGet(await listKeys(prefix));
  return items.flatMap(([key, json]) => (json === null ? [] : [{key, json}]));
}

export async function removeItems(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}
