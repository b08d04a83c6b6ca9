import type { ZodType } from 'zod';

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseJson<T>(schema: ZodType<T>, text: string): T | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
