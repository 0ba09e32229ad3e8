import type { PrintedLink } from '@surf/core/outings';
import QRCode from 'qrcode';

/** Scanners need this many blank modules around a code. */
const QUIET_ZONE = 4;

export function qrCode(text: string): PrintedLink['qr'] {
  const { size, data } = QRCode.create(text, { errorCorrectionLevel: 'M' }).modules;
  const squares = [...data].map((dark, at) =>
    dark ? `M${(at % size) + QUIET_ZONE} ${Math.floor(at / size) + QUIET_ZONE}h1v1h-1z` : '',
  );
  return { size: size + 2 * QUIET_ZONE, path: squares.join('') };
}
