export interface HttpFetchOptions {
  method: string;
  headers: Record<string, string>;
  body: Uint8Array | string | undefined;
  signal: AbortSignal;
  redirect: 'manual';
  credentials: 'omit';
}

export interface HttpFetchResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The subset of `fetch` that the app uses. */
export type HttpFetch = (url: string, options: HttpFetchOptions) => Promise<HttpFetchResponse>;
