import type { YearInReview } from '@surf/core/log';
import type { ReactNode, Ref } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { fontFamily } from '@/ui/theme';
import { strings } from './strings';

/** Four by five, as feeds show a picture whole. */
export const CARD = { width: 1080, height: 1350 };

// The picture leaves the app, so it has one look whatever the scheme.
const ink = {
  sky: '#F3DFC1',
  sun: '#E4572E',
  far: '#7FB5BD',
  face: '#17708A',
  deep: '#0B2F3D',
  foam: '#FFFDF8',
  soft: '#A9D1D6',
};
const MARGIN = 84;
const SEA_LEVEL = 720;

/** A swell whose height follows the sessions of each month. */
function swell(months: number[], height: number, shift: number): string {
  const [step, most] = [CARD.width / (months.length - 1), Math.max(1, ...months)];
  const levels = months.map((sessions) => SEA_LEVEL + shift - (sessions / most) * height);
  const curves = levels
    .slice(1)
    .map(
      (y, index) =>
        `C${(index + 0.5) * step} ${levels[index]} ${(index + 0.5) * step} ${y} ${(index + 1) * step} ${y}`,
    );
  return `M0 ${levels[0]}${curves.join('')}V${CARD.height}H0Z`;
}

/** SVG text neither wraps nor shrinks, so a long name gets a size at which it fits. */
function fittedSize(text: string, largest: number): number {
  const ems = [...text].reduce((sum, letter) => sum + (letter > '\u2e7f' ? 1 : 0.64), 0);
  return Math.min(largest, (CARD.width - 2 * MARGIN) / ems);
}

export function YearCard({ review, ref }: { review: YearInReview; ref: Ref<Svg> }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const homeBreak = useSpot(review.topSpots[0]?.spotId)?.label ?? '';
  const figures = [
    [t.sessions, format.number(review.sessions)],
    [t.hours, format.number(review.hours, review.hours < 100 ? 1 : 0)],
    review.waveTotals?.count
      ? [t.waves, format.number(review.waveTotals.count)]
      : [t.spots, format.number(review.spots)],
  ];
  return (
    <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${CARD.width} ${CARD.height}`}>
      <Rect {...CARD} fill={ink.sky} />
      <Circle cx={850} cy={440} r={130} fill={ink.sun} />
      <Path d={swell(review.months, 190, -50)} fill={ink.far} />
      <Path d={swell(review.months, 130, 0)} fill={ink.face} />
      <Path d={swell(review.months, 70, 55)} fill={ink.deep} />
      <G fontFamily={fontFamily} fontWeight="800">
        <Text x={MARGIN} y={140} fontSize={50} fill={ink.deep}>
          {t.cardTitle}
        </Text>
        <Text x={MARGIN - 8} y={340} fontSize={210} fill={ink.deep}>
          {review.year}
        </Text>
        {figures.map(([label, value], index) => (
          <G key={label} x={MARGIN + index * 330}>
            <Text y={875} fontSize={38} fontWeight="600" fill={ink.soft}>
              {label}
            </Text>
            <Text y={978} fontSize={96} fill={ink.foam}>
              {value}
            </Text>
          </G>
        ))}
        <Text x={MARGIN} y={1100} fontSize={38} fontWeight="600" fill={ink.soft}>
          {t.homeBreak}
        </Text>
        <Text x={MARGIN} y={1190} fontSize={fittedSize(homeBreak, 80)} fill={ink.foam}>
          {homeBreak}
        </Text>
        <Text x={CARD.width - MARGIN} y={1285} fontSize={36} textAnchor="end" fill={ink.soft}>
          Surf Clips
        </Text>
      </G>
    </Svg>
  );
}
