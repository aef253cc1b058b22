import AsyncStorage from '@react-native-async-storage/async-storage';
import {readItems, removeItems} from './storage';

/** Unsent text, kept across screens and restarts. */
export class DraftStore {
  private readonly textByKey = new Map<string, string>();

  constructor(private readonly keyPrefix: string) {}

  async restore(): Promise<void> {
    for (const {key, json} of await readItems(this.keyPrefix)) {
      this.textByKey.set(key, JSON.parse(json) as string);
    }
  }

  getText(draftId: string): string {
    return this.textByKey.get(this.keyPrefix + draftId) ?? '';
  }

  containsText(searchText: string): boolean {
    return [...this.textByKey.values()].some(text => text.includes(searchText));
  }

  setText(draftId: string, text: string): Promise<void> {
    const key = this.keyPrefix + draftId;
    this.textByKey.set(key, text);
    return text
      ? AsyncStorage.setItem(key, JSON.stringify(text))
      : AsyncStorage.removeItem(key);
  }

  clear(): Promise<void> {
    this.textByKey.clear();
    return removeItems(this.keyPrefix);
  }
}
