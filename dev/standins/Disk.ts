/** Where a stand-in keeps what must outlast a restart: a Map in tests, localStorage in the preview. */
export interface Disk {
  get(name: string): string | undefined;
  set(name: string, value: string): unknown;
  delete(name: string): unknown;
  keys(): Iterable<string>;
}
