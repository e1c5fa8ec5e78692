import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { t } from './i18n';
import { toast } from './toast';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  size?: number;
  /** Only on the web. */
  file?: File;
}

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.6,
  // An iPhone otherwise hands over its HEIC file, which many computers cannot open.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream', size, file } = asset;
  return { uri, name, mimeType, size, file };
}

export async function pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    toast.error(t('common.cameraDenied'));
    return null;
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch(PHOTO_OPTIONS)).assets?.[0];
  if (!asset) return null;
  const { uri, fileName, mimeType = 'image/jpeg', fileSize, file } = asset;
  return { uri, name: fileName ?? 'photo.jpg', mimeType, size: fileSize, file };
}
