import type { Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import type { OutingSummary } from './links.ts';

export interface OutingWords {
  spot: string;
  day: string;
  title: string;
  description: string;
}

/** In the filmer's language, since messengers' crawlers name none. */
export function outingWords({ spot, startAt, clipCount, filmer, filmerLocale }: OutingSummary): OutingWords {
  const place = spotName(spot, filmerLocale);
  const day = new Date(startAt).toLocaleDateString(filmerLocale, {
    dateStyle: 'long',
    timeZone: spot.timeZone,
  });
  const words: Record<Locale, Pick<OutingWords, 'title' | 'description'>> = {
    en: {
      title: `${clipCount} surf ${clipCount === 1 ? 'clip' : 'clips'} from ${place}, ${day}`,
      description: `${filmer.name ? `Filmed by ${filmer.name}. ` : ''}Find your ride. Watching is free and needs no account.`,
    },
    ja: {
      title: `${place} ${day}のサーフィン動画 ${clipCount}本`,
      description: `${filmer.name ? `撮影：${filmer.name}。` : ''}あなたのライドを探しましょう。登録なしで無料で見られます。`,
    },
  };
  return { spot: place, day, ...words[filmerLocale] };
}
