import type { PhotoChoice, PhotoSource } from './photoTypes';

/** A phone's browser offers the camera in its own chooser. */
export const PHOTO_SOURCES: PhotoSource[] = ['library'];

export function pickPhotos(_source: PhotoSource, selectionLimit: number): Promise<PhotoChoice> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: 'image/jpeg,image/png',
    multiple: selectionLimit > 1,
    hidden: true,
  });
  // Safari reports nothing from an input that is outside the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve({
        photos: Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          bytes: file.size,
          file,
        })),
      });
    };
    input.click();
  });
}
