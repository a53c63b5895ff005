/** The browser may have started from its cached page. This takes in a new release for the next visit. */
export function renewCachedPage() {
  for (const url of new Set([`${location.origin}/`, location.href]))
    fetch(url, { cache: 'reload', priority: 'low' }).catch(() => {});
}
