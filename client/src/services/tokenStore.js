import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export const readToken = () => SecureStore.getItemAsync(KEY);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token);
export const deleteToken = () => SecureStore.deleteItemAsync(KEY);
