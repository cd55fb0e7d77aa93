function pickPhotos(maxCount) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files].map((file) => URL.createObjectURL(file)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function encodeJpeg(uri, { maxSidePx, quality }) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  });
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).split(',')[1];
}

/** The photo picker on a file input and a canvas. */
export function createBrowserPhotoPicker() {
  return { pickPhotos, encodeJpeg };
}
