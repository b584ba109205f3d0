type RouteParams = Record<string, string | string[] | undefined>;

/** Excludes schemes, hosts, backslashes, and empty or dot segments. */
const APP_PATH_PATTERN = /^(\/\w[^/\\?]*)+(\?.*)?$/;

/** Rebuilds the current URL. `params` mixes the query with the values of dynamic `segments`. */
export function buildReturnPath(pathname: string, segments: string[], params: RouteParams): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    if (typeof value === 'string' && !segments.includes(`[${name}]`)) query.append(name, value);
  }
  const queryText = query.toString();
  return queryText ? `${pathname}?${queryText}` : pathname;
}

/** Accepts an untrusted link's or push's path only if it is inside the app. Defaults to Home. */
export function resolveAppPath(path: unknown): string {
  return typeof path === 'string' && APP_PATH_PATTERN.test(path) ? path : '/';
}
