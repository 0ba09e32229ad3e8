import type * as Native from './svg-to-png';

// The library's own toDataURL replaces the viewBox on the web, which crops the picture.
export const svgToPng: typeof Native.svgToPng = async (svg, { width, height }) => {
  const copy = (svg as unknown as { elementRef: { current: SVGElement } }).elementRef.current.cloneNode(
    true,
  ) as SVGElement;
  copy.setAttribute('width', String(width));
  copy.setAttribute('height', String(height));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
};
