type RouteParams = Record<string, string | string[] | undefined>;

/** Rebuilds the current URL. `params` mixes the query with the values of dynamic `segments`. */
export function buildReturnPath(pathname: string, segments: string[], params: RouteParams): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    if (typeof value === 'string' && !segments.includes(`[${name}]`)) query.append(name, value);
  }
  const queryText = query.toString();
  return queryText ? `${pathname}?${queryText}` : pathname;
}

/** Any link can set `returnTo`, so only a path inside the app is accepted. Defaults to Home. */
export function parseReturnPath(returnTo: RouteParams[string]): string {
  return typeof returnTo === 'string' && /^\/\w/.test(returnTo) ? returnTo : '/';
}
