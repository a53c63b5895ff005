const KEY = 'session';

// A browser has no keychain. The page's content security policy keeps other scripts out.
export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token) => localStorage.setItem(KEY, token);
export const deleteToken = async () => localStorage.removeItem(KEY);
