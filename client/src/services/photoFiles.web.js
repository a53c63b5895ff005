import { del, get, set } from 'idb-keyval';

export const keepPhotoFile = (fileKey, asset) => set(fileKey, asset.file);
export const photoFileUri = async (fileKey) => URL.createObjectURL(await get(fileKey));
export const photoFormPart = (fileKey) => get(fileKey);
export const deletePhotoFile = (fileKey) => del(fileKey);
