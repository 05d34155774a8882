import { MAX_FAVICON_SIZE } from '../domain/PageMessage';
import { wrapScript } from './ScriptWrapper';

const MAX_DECLARED_ICON_COUNT = 4;
const LOAD_TIMEOUT_MILLISECONDS = 5000;

/**
 * Posts 'favicon' with the first icon that loads: the declared ones, sharpest first, then
 * /favicon.ico. The page makes the requests, so they use the data store of the tab's space.
 */
export const FAVICON_SCRIPT = wrapScript(`
  const getDeclaredSize = (link) => {
    if (link.type === 'image/svg+xml') return ${MAX_FAVICON_SIZE};
    const defaultSize = /apple-touch-icon/i.test(link.rel) ? 180 : 16;
    return parseInt(link.getAttribute('sizes'), 10) || defaultSize;
  };
  const selector = 'link[href]:is([rel~="icon" i], [rel^="apple-touch-icon" i])';
  const declaredUrls = [...document.querySelectorAll(selector)]
    .sort((first, second) => getDeclaredSize(second) - getDeclaredSize(first))
    .slice(0, ${MAX_DECLARED_ICON_COUNT})
    .map((link) => link.href);

  const loadImage = (url) =>
    new Promise((resolve, reject) => {
      const image = new Image();
      // A canvas cannot export an image of another origin that was loaded without CORS.
      image.crossOrigin = 'anonymous';
      image.onload = () => resolve(image);
      image.onerror = reject;
      setTimeout(reject, ${LOAD_TIMEOUT_MILLISECONDS});
      image.src = url;
    });

  const encodeImage = (image) => {
    // An SVG icon can lack an intrinsic size.
    const width = image.naturalWidth || 1;
    const height = image.naturalHeight || 1;
    const size = ${MAX_FAVICON_SIZE};
    const scale = size / Math.max(width, height);
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    const left = (size - width * scale) / 2;
    const top = (size - height * scale) / 2;
    context.drawImage(image, left, top, width * scale, height * scale);
    // Sites serve a transparent placeholder to silence requests for a missing icon.
    const isBlank = !context.getImageData(0, 0, size, size).data.some(Boolean);
    return isBlank ? null : canvas.toDataURL('image/png').split(',')[1];
  };

  (async () => {
    for (const url of new Set([...declaredUrls, location.origin + '/favicon.ico'])) {
      const base64Png = await loadImage(url).then(encodeImage).catch(() => null);
      if (base64Png) return sendMessage({ type: 'favicon', base64Png });
    }
  })();
`);
