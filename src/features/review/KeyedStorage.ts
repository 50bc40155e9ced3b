import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values by id. Each has its own key, so that two browser tabs do not overwrite each other. */
export class KeyedStorage<Value> {
  constructor(private readonly keyPrefix: string) {}

  async readEntries(): Promise<[id: string, value: Value][]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap(([key, json]) =>
      json === null ? [] : [[key.slice(this.keyPrefix.length), JSON.parse(json) as Value]],
    );
  }

  /** A null `value` deletes the entry. */
  writeEntry(id: string, value: Value | null): void {
    const key = this.keyPrefix + id;
    const write =
      value === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(value));
    // An entry only backs up what the screen still shows, so a full device must not stop a review.
    write.catch(() => undefined);
  }
}
