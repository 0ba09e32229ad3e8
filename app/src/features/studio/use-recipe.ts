import type { BoughtClip } from '@surf/core/purchases';
import {
  cropRect,
  cropSchema,
  letteringSchema,
  letteringText,
  lookSchema,
  placeCrop,
  readCrop,
  type Crop,
  type Lettering,
  type Look,
  type Placement,
} from '@surf/core/studio';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useSpot } from '@/features/spots';
import type { Graphics } from './picture/graphics';
import { planCaption } from './picture/lettering';
import { samplePicture, type Recipe } from './picture/paint';
import type { Setting } from './picture/placement';
import { useLetteringFont } from './picture/queries';
import type { SkImage } from './picture/skia-types';
import { clamp } from './stage/viewport';

interface Choices extends Placement {
  look: Look;
  lettering: Lettering;
}

export interface Editing extends Choices {
  crop: Crop;
  recipe: Recipe;
  font: UseQueryResult<unknown>;
  choose: (changes: Partial<Choices>) => void;
  moveCrop: (across: number, down: number) => void;
}

/** The user's choices, and the recipe that they make for `frame`. Screen and export get this same recipe. */
export function useRecipe(graphics: Graphics, clip: BoughtClip, frame: SkImage | undefined): Editing {
  // A saved frame opens with the choices that it was saved with.
  const opened = useLocalSearchParams();
  const [choices, setChoices] = useState<Choices>(() => ({
    look: lookSchema.catch('as-shot').parse(opened.look),
    ...readCrop(cropSchema.catch('original').parse(opened.crop)),
    lettering: letteringSchema.catch('none').parse(opened.lettering),
  }));
  const { look, lettering } = choices;
  const { name, nameJa = null, timeZone } = useSpot(clip.spotId) ?? {};
  const font = useLetteringFont(graphics, lettering !== 'none');
  const crop = placeCrop(clip, choices);

  const source = useMemo(() => ({ width: clip.width, height: clip.height }), [clip.width, clip.height]);
  const rect = useMemo(() => cropRect(source, crop), [source, crop]);
  const text = useMemo(
    () =>
      name && timeZone ? letteringText({ name, nameJa, timeZone }, clip.recordedStart, lettering) : null,
    [name, nameJa, timeZone, clip.recordedStart, lettering],
  );
  const [setting, setSetting] = useState<Setting>();
  const recipe = useMemo((): Recipe => {
    const plain = { source, crop: rect, look };
    if (!text || !font.data || !frame) return plain;
    return {
      ...plain,
      caption: planCaption(font.data, text, rect, samplePicture(graphics.Skia, frame, plain), setting),
    };
  }, [graphics, frame, source, rect, look, text, font.data, setting]);
  const { caption } = recipe;
  if (caption && (caption.edge !== setting?.edge || caption.ink !== setting.ink)) setSetting(caption);

  return {
    ...choices,
    crop,
    recipe,
    font,
    choose: (changes) => setChoices((now) => ({ ...now, ...changes })),
    moveCrop: (across, down) =>
      setChoices((now) => ({ ...now, x: clamp(now.x + across, 0, 1), y: clamp(now.y + down, 0, 1) })),
  };
}
