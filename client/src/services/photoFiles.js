/** Picked photos, kept until they are uploaded. The picker's own copies are in a cache that the system may empty. */
import { File, Paths } from 'expo-file-system';

const fileFor = (fileKey) => new File(Paths.document, `photo-${fileKey}`);

export const keepPhotoFile = async (fileKey, asset) => new File(asset.uri).copy(fileFor(fileKey));

export const photoFileUri = async (fileKey) => fileFor(fileKey).uri;

/** The file as a part of a form, or undefined when it is gone. */
export async function photoFormPart(fileKey) {
  const { exists, uri } = fileFor(fileKey);
  return exists ? { uri, name: 'photo', type: 'application/octet-stream' } : undefined;
}

export function deletePhotoFile(fileKey) {
  if (fileFor(fileKey).exists) fileFor(fileKey).delete();
}
