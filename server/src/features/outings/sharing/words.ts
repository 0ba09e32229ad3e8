import type { Locale } from '@surf/core/common';
import type { SharedOuting } from '@surf/core/outings';
import { spotName } from '@surf/core/spots';

type OutingWords = Record<'spot' | 'byline' | 'title' | 'oneClip' | 'description', string>;

export function outingWords(
  { spot, startAt, clipCount, filmer }: Omit<SharedOuting, 'blocked'>,
  locale: Locale,
): OutingWords {
  const place = spotName(spot, locale);
  const day = new Date(startAt).toLocaleDateString(locale, { dateStyle: 'long', timeZone: spot.timeZone });
  const words = {
    en: {
      title: `${clipCount} surf ${clipCount === 1 ? 'clip' : 'clips'} from ${place}, ${day}`,
      oneClip: `Is this you? ${place}, ${day}`,
      description: `${filmer.name ? `Filmed by ${filmer.name}. ` : ''}Find your ride. Watching is free and needs no account.`,
    },
    ja: {
      title: `${place} ${day}のサーフィン動画 ${clipCount}本`,
      oneClip: `これ、あなたでは？ ${place} ${day}`,
      description: `${filmer.name ? `撮影：${filmer.name}。` : ''}自分のライディングを探しましょう。登録なしで無料で見られます。`,
    },
  };
  return { spot: place, byline: [day, filmer.name].filter(Boolean).join(' · '), ...words[locale] };
}
