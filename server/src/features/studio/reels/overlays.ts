import {
  dateRules,
  INKS,
  letteringText,
  overlaySchema,
  REEL_SIZES,
  typeset,
  type LetteringText,
  type Overlay,
  type Rect,
  type ReelShape,
  type Size,
} from '@surf/core/studio';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { orNotFound } from '../../../platform/refusal.ts';
import { box, centred, setAcross } from '../../../services/image-model/lettering/type.ts';
import type { Layer } from '../../../services/video/reel.ts';
import { users } from '../../accounts/index.ts';
import { clips } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import { spots } from '../../spots/index.ts';
import { creditOf } from './credit.ts';

/** Shares of the height, clear of what a social app lays over a tall video's ends. */
const MARGINS: Record<ReelShape, { top: number; bottom: number }> = {
  '9:16': { top: 0.13, bottom: 0.17 },
  '4:5': { top: 0.07, bottom: 0.04 },
  '16:9': { top: 0.075, bottom: 0.05 },
};
const TYPE = { ink: INKS.light.letters, weight: 'heavy' } as const;
const CREDIT_HEIGHT = 64;
/** A video camera, 30 by 20. */
const CAMERA = 'M4 0h13a4 4 0 0 1 4 4v3l9-5v16l-9-5v3a4 4 0 0 1-4 4H4a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4z';

interface Drawing {
  markup: string;
  /** What it covers, in even pixels. */
  area: Rect;
}

const even = (length: number): number => 2 * Math.ceil(length / 2);

/** The frame studio's lettering. The footage behind it keeps changing, so it is always light on a dark wash. */
function drawTitle(text: LetteringText | null, shape: ReelShape, atTop: boolean): Drawing {
  const size = REEL_SIZES[shape];
  const block = typeset(orNotFound(text), size, (line) => setAcross(line, { ...TYPE, size: 1 }).length);
  const margin = atTop
    ? size.height * MARGINS[shape].top
    : size.height * MARGINS[shape].bottom + 2 * CREDIT_HEIGHT;
  const [x, top] = [size.width / 2, atTop ? margin : size.height - margin - block.height];
  const height = even(margin + block.height + size.height * 0.14);
  const area = { left: 0, top: atTop ? 0 : size.height - height, width: size.width, height };
  const markup = [
    `<defs><linearGradient id="wash" x1="0" y1="${Number(!atTop)}" x2="0" y2="${Number(atTop)}">`,
    ...[0.5, 0.5, 0.49, 0.46, 0.4, 0.28, 0.14, 0.04, 0].map(
      (opacity, stop) =>
        `<stop offset="${stop / 8}" stop-color="${INKS.light.wash}" stop-opacity="${opacity}"/>`,
    ),
    '</linearGradient></defs>',
    box(0, area.top, size.width, height, 'fill="url(#wash)"'),
    ...[...block.title, block.date].map((line) =>
      centred(setAcross(line.text, { ...TYPE, ...line }), { x, y: top + line.baseline }),
    ),
    ...dateRules(block).map((rule) =>
      box(x + rule.left, top + rule.top, rule.width, rule.height, `fill="${TYPE.ink}"`),
    ),
  ];
  return { markup: markup.join(''), area };
}

function drawCredit(credit: string, shape: ReelShape): Drawing {
  const size = REEL_SIZES[shape];
  const name = setAcross(credit, { ...TYPE, size: 32, tracking: 0.02, room: 720 });
  const [left, height, width] = [48, CREDIT_HEIGHT, even(name.length + 96)];
  const top = even(size.height * (1 - MARGINS[shape].bottom) - height);
  const markup = [
    box(left, top, width, height, `rx="32" fill="${INKS.light.wash}" fill-opacity="0.55"`),
    `<path transform="translate(${left + 26} ${top + 22})" d="${CAMERA}" fill="${TYPE.ink}"/>`,
    name.at({ x: left + 68, y: top + 32 + name.size * 0.37 }),
  ];
  return { markup: markup.join(''), area: { left, top, width, height } };
}

const toSvg = (markup: string, { left = 0, top = 0, width, height }: Size & Partial<Rect>): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${left} ${top} ${width} ${height}">${markup}</svg>`;

async function drawerFor(
  ctx: Context,
  clipId: string,
): Promise<(overlay: Overlay, shape: ReelShape) => Drawing> {
  const [found] = await ctx.db
    .select({ recordedStart: clips.recordedStart, spot: spots, filmer: users })
    .from(clips)
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .innerJoin(users, eq(users.id, clips.filmerId))
    .where(eq(clips.id, clipId));
  const { recordedStart, spot, filmer } = orNotFound(found);
  return (overlay, shape) =>
    overlay === 'credit'
      ? drawCredit(creditOf(filmer, ctx.publicUrl), shape)
      : drawTitle(
          letteringText(spot, recordedStart, overlay.startsWith('ja') ? 'ja' : 'latin'),
          shape,
          overlay.endsWith('top'),
        );
}

/** Everything that a reel of this clip can carry, each at the reel's size, for the player to lay over the clip. */
export async function overlaysOf(
  ctx: Context,
  clipId: string,
): Promise<Record<ReelShape, Record<Overlay, string>>> {
  const draw = await drawerFor(ctx, clipId);
  const inShape = (shape: ReelShape): Record<Overlay, string> =>
    Object.fromEntries(
      overlaySchema.options.map((overlay) => [
        overlay,
        toSvg(draw(overlay, shape).markup, REEL_SIZES[shape]),
      ]),
    ) as Record<Overlay, string>;
  return { '9:16': inShape('9:16'), '4:5': inShape('4:5'), '16:9': inShape('16:9') };
}

/** The same drawings for the renderer, cut to what they cover, since it blends every pixel of every frame. */
export async function layersOf(
  ctx: Context,
  clipId: string,
  shape: ReelShape,
  wanted: Overlay[],
): Promise<Layer[]> {
  const draw = await drawerFor(ctx, clipId);
  return Promise.all(
    wanted.map(async (overlay) => {
      const { markup, area } = draw(overlay, shape);
      return {
        ...area,
        png: await sharp(Buffer.from(toSvg(markup, area)))
          .png({ compressionLevel: 1 })
          .toBuffer(),
      };
    }),
  );
}
