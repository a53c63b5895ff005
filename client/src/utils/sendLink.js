import { Share } from 'react-native';

export const SEND_LINK_LABEL = 'Send link';

/** Opens the phone's share sheet. expo-sharing takes only files. */
export const sendLink = (name, url) => Share.share({ message: `${name}\n${url}` });
