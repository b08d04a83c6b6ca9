export interface Hash {
  update(bytes: Uint8Array): unknown;
  digest(encoding: 'hex'): string;
}

export interface Hasher {
  createMd5(): Hash;
}
