// Writes server/assets/tide-stations.json from an unpacked @neaps/tide-database, whose 31 MB stay out of the project:
//   node scripts/make-tide-stations.ts PATH/TO/node_modules/@neaps/tide-database
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { assetPath } from '../server/src/platform/paths.ts';

interface Station {
  id: string;
  name: string;
  latitude: number;
  longitude: number;
  chart_datum: string;
  datums: Record<string, number>;
  attribution: string;
  harmonic_constituents: { name: string; amplitude: number; phase: number }[];
}

/** Gauges on the open coast. One inside a bay can be nearer to a beach and still have another tide. */
const GAUGES = `abashiri-347 網走 aburatsu-ma41 油津 aburatsubo-gs01 油壺 akabane-ma81 赤羽根 akita-2002 秋田 akune-gs15 阿久根
  amami-ma73 奄美 awayuki-ma69 阿波由岐 ayukawa-ma11 鮎川 chichijima-047 父島 choshigyoko-ma64 銚子漁港 esashiko-0140 江差
  fukaura-ma57 深浦 fukue-ma50 福江 gobo-ma68 御坊 gonoura-9027 郷ノ浦 hachijyojima-hd11 八丈島 hachinohe-ma08 八戸
  haedomari-9008 南風泊 hakata-hd18 博多 hakodate-ma06 函館 hamada-348 浜田 hanasaki-ma03 花咲 hirarako-0151 平良
  hosojima-gs02 細島 irouzaki-ma78 石廊崎 ishigaki-ma45 石垣 ishikariko-0145 石狩新港 ito-gs19 伊東 iwanaiko-0137 岩内
  izuhara-hd23 厳原 kamaishi-hd05 釜石 kanazawako-0105 金沢 karatsu-9023 唐津 kashimako-0101 鹿島 kashiwazaki-gs08 柏崎
  katsuura-gs11 勝浦 kochi-ma38 高知 komatsushima-ma36 小松島 kozushima-hd09 神津島 kujiko-0111 久慈 kumano-ma65 熊野
  kure-gs13 久礼 kushimoto-ma26 串本 kushiro-ma04 釧路 maizuru-ma55 舞鶴 makurazaki-ma43 枕崎 mera-ma14 布良 mikuni-gs12 三国
  minamidaito-ma82 南大東 miyakeshima-ma71 三宅島 miyako-ma09 宮古 miyazakiko-0113 宮崎 monbetsu-hd01 紋別 muroran-hd03 室蘭
  murotomisaki-ma37 室戸岬 mutsuogawara-0110 むつ小川原 naha-355 那覇 nezugaseki-gs07 鼠ヶ関 niigatakonishiko-0103 新潟西港
  nishinoomote-363 西之表 odawara-ma83 小田原 odomari-hd20 大泊 ofunato-ma10 大船渡 ogi-gs20 小木 okada-ma17 岡田
  okinawa-gs21 沖縄 omaezaki-ma20 御前崎 onahama-ma12 小名浜 owase-ma24 尾鷲 reihoku-ma84 苓北 rumoiko-0132 留萌
  saigo-ma54 西郷 sakai-ma53 境 sakatako-0102 酒田 sendaiko-0112 仙台新港 shibushiko-0114 志布志 shimoda-5001 下田
  shirahama-ma27 白浜 soma-gs18 相馬 susa-gs16 須佐 tajiri-gs10 田後 tanegashima-ma75 種子島 toba-ma23 鳥羽
  tokachiko-0122 十勝 tomakomaihigashiko-0146 苫小牧東 tosashimizu-ma39 土佐清水 toyama-ma56 富山 uragami-ma25 浦神
  urakawa-hd02 浦河 wajima-gs03 輪島 wakayama-ma28 和歌山 wakkanai-ma01 稚内 yaizu-gs23 焼津 yonaguni-ma76 与那国`;

const folder = path.resolve(process.argv[2] ?? '.');
const { stations } = createRequire(path.join(folder, 'package.json'))('@neaps/tide-database') as {
  stations: Station[];
};
const round = (value: number, digits: number): number => Number(value.toFixed(digits));

const chosen = [...GAUGES.matchAll(/(\S+)\s+(\S+)/g)].map(([, id, nameJa]) => {
  const station = stations.find((each) => each.id.startsWith(`ticon/${id}-`));
  if (!station) throw new Error(`There is no station ${id}`);
  return { station, nameJa };
});
await writeFile(
  assetPath('tide-stations.json'),
  JSON.stringify({
    credit: chosen[0]?.station.attribution,
    stations: chosen.map(({ station: { datums, ...station }, nameJa }) => ({
      name: station.name,
      nameJa,
      lat: round(station.latitude, 3),
      lon: round(station.longitude, 3),
      meanLevelM: round((datums.MSL ?? NaN) - (datums[station.chart_datum] ?? NaN), 3),
      constituents: station.harmonic_constituents
        .filter(({ amplitude }) => amplitude >= 0.001)
        .map(({ name, amplitude, phase }) => [name, round(amplitude, 4), round(phase, 1)]),
    })),
  }),
);
