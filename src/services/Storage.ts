/** Plain storage for cached state. Never for keys or tokens. */
export interface Storage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}
