/** Tells whether any field of `changes` is not identical to that field of `current`. */
export function hasChanges<T extends object>(current: T, changes: Partial<T>): boolean {
  return (Object.keys(changes) as (keyof T)[]).some((key) => changes[key] !== current[key]);
}
