export class MemoryStorage {
  items = new Map();
  /** While set, reads reject with it. */
  readError = null;
  /** While set, writes and removals reject with it. */
  writeError = null;

  async getItem(key) {
    if (this.readError) throw this.readError;
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    if (this.writeError) throw this.writeError;
    this.items.set(key, value);
  }

  async removeItem(key) {
    if (this.writeError) throw this.writeError;
    this.items.delete(key);
  }

  getKeys() {
    return [...this.items.keys()].sort();
  }

  /** All keys and values as one string. */
  getText() {
    return [...this.items].flat().join('\n');
  }
}
