// An installed app has no page to renew.
export function renewCachedPage() {}
export function restartOnLatestPage() {}
