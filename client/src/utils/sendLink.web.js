export const SEND_LINK_LABEL = navigator.share ? 'Send link' : 'Copy link';

/** Resolves to a line for the person, when nothing else shows that it worked. */
export async function sendLink(name, url) {
  if (navigator.share) return navigator.share({ title: name, url }).catch(() => {});
  await navigator.clipboard.writeText(url);
  return { confirmation: 'Link copied' };
}
