const renew = (url) =>
  fetch(url, { cache: 'reload', priority: 'low' }).then(
    ({ ok }) => ok,
    () => false,
  );

/** The browser may have started from its cached page. This takes in a new release for the next visit. */
export function renewCachedPage() {
  for (const url of new Set([`${location.origin}/`, location.href])) renew(url);
}

/** A cached page asks for its own release's code, which an upgraded server no longer has. */
export async function restartOnLatestPage() {
  if (await renew(location.href)) location.reload();
}
