import { EXPERIENCE_LIMITS, PHOTO_TOO_LARGE, TOO_MANY_PHOTOS } from '@local-experiences/domain';
import { randomUUID } from 'expo-crypto';
import {
  UIImagePickerPreferredAssetRepresentationMode,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { keepPhotoFile } from './photoFiles';

/** Lets the curator pick up to `most` photos, and keeps them on the phone: `{fileKeys, problem}`. */
export async function pickPhotos(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: most,
    // Otherwise iOS gives HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const picked = { fileKeys: [] };
  for (const asset of assets ?? []) {
    if (asset.fileSize > EXPERIENCE_LIMITS.photoBytes) {
      picked.problem = PHOTO_TOO_LARGE;
    } else if (picked.fileKeys.length === most) {
      picked.problem = TOO_MANY_PHOTOS;
    } else {
      const fileKey = randomUUID();
      await keepPhotoFile(fileKey, asset);
      picked.fileKeys.push(fileKey);
    }
  }
  return picked;
}
