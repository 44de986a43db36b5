import { createSceneUri } from './scenes';

const loadImage = async (uri) => {
  const image = document.createElement('img');
  image.src = uri;
  await image.decode();
  return image;
};

const drawJpeg = async ({ width, height, quality }, draw) => {
  const canvas = new OffscreenCanvas(width, height);
  draw(canvas.getContext('2d'));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(blob), width, height, byteSize: blob.size };
};

export const renderScene = async (scene, { width, height }) => {
  const image = await loadImage(createSceneUri(scene, { width, height }));
  return drawJpeg({ width, height }, (context) => context.drawImage(image, 0, 0, width, height));
};

export const encodeJpeg = async (photo, { crop, maxWidth, quality }) => {
  const image = await loadImage(photo.uri);
  const source = crop ?? { originX: 0, originY: 0, width: photo.width, height: photo.height };
  const width = Math.round(Math.min(maxWidth, source.width));
  const scale = width / source.width;
  return drawJpeg({ width, height: Math.round(source.height * scale), quality }, (context) => {
    context.scale(scale, scale);
    context.drawImage(image, -source.originX, -source.originY);
  });
};

export const deleteFile = async (uri) => URL.revokeObjectURL(uri);

export const createUploadPart = async (photo, fileName) => {
  const response = await fetch(photo.uri);
  return new File([await response.blob()], fileName, { type: 'image/jpeg' });
};
