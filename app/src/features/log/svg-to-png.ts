import type { Size } from '@surf/core/spots';
import type Svg from 'react-native-svg';

export async function svgToPng(svg: Svg, size: Size): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve, size));
  // iOS breaks the text into lines.
  return Uint8Array.from(atob(base64.replace(/\s/g, '')), (letter) => letter.charCodeAt(0));
}
