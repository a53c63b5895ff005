import { serverUrl } from '../services/api';

export const mediaUrl = (url) => (url.startsWith('/') ? serverUrl(url) : url);
