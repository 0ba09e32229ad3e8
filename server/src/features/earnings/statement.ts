import { fromWallClock, JST, type Locale } from '@surf/core/common';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { toCsv } from '../../platform/csv.ts';
import type { Db } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import { ledgerEntries, type EntryKind } from '../payments/ledger/index.ts';
import { purchases } from '../purchases/index.ts';
import { spots } from '../spots/index.ts';
import { rateBpColumn } from './sales.ts';

const KINDS = [
  'sale',
  'refund',
  'dispute',
  'dispute_won',
  'payout_sent',
  'payout_found',
  'payout_returned',
] as const;

const words: Record<Locale, { header: string[]; total: string; kinds: Partial<Record<EntryKind, string>> }> =
  {
    en: {
      header: [
        'Date (JST)',
        'Type',
        'Spot',
        'File',
        'Rate (%)',
        'Sales (JPY)',
        'Platform fee (JPY)',
        'Your share (JPY)',
        'Paid out (JPY)',
        'ID',
      ],
      total: 'Total',
      kinds: {
        sale: 'Sale',
        refund: 'Refund',
        dispute: 'Dispute',
        dispute_won: 'Dispute won',
        payout_sent: 'Payout',
        payout_found: 'Payout',
        payout_returned: 'Payout returned',
      },
    },
    ja: {
      header: [
        '日時',
        '区分',
        'ポイント',
        'ファイル名',
        '料率（%）',
        '売上（円）',
        '手数料（円）',
        '収益（円）',
        '振込額（円）',
        '取引ID',
      ],
      total: '合計',
      kinds: {
        sale: '売上',
        refund: '返金',
        dispute: 'チャージバック',
        dispute_won: 'チャージバック取消',
        payout_sent: '振込',
        payout_found: '振込',
        payout_returned: '組戻し',
      },
    },
  };

/** A filmer's JST calendar year, for the tax return: one line an entry, then the totals. */
export async function yearStatement(db: Db, filmerId: string, year: number, locale: Locale): Promise<string> {
  const { at, kind, buyerJpy, platformJpy, filmerJpy, cashJpy } = ledgerEntries;
  const rows = await db
    .select({
      time: sql<string>`to_char(${at} at time zone 'Asia/Tokyo', 'YYYY/MM/DD HH24:MI')`,
      kind,
      spot: locale === 'ja' ? sql<string | null>`coalesce(${spots.nameJa}, ${spots.name})` : spots.name,
      fileName: clips.fileName,
      rateBp: rateBpColumn,
      id: sql<string>`coalesce(${ledgerEntries.purchaseId}, ${ledgerEntries.payoutId})`,
      amounts: sql<
        number[]
      >`array[-${buyerJpy}, ${platformJpy}, ${filmerJpy} - ${cashJpy} + ${ledgerEntries.payoutJpy}, -${cashJpy}]`,
    })
    .from(ledgerEntries)
    .leftJoin(purchases, eq(purchases.id, ledgerEntries.purchaseId))
    .leftJoin(clips, eq(clips.id, purchases.clipId))
    .leftJoin(spots, eq(spots.id, clips.spotId))
    .where(
      and(
        eq(ledgerEntries.filmerId, filmerId),
        inArray(kind, KINDS),
        gte(at, fromWallClock(`${year}-01-01`, JST)),
        lt(at, fromWallClock(`${year + 1}-01-01`, JST)),
      ),
    )
    .orderBy(at, ledgerEntries.id);
  const t = words[locale];
  const totals = [0, 1, 2, 3].map((column) =>
    rows.reduce((sum, { amounts }) => sum + (amounts[column] ?? 0), 0),
  );
  return toCsv([
    t.header,
    ...rows.map((row) => [
      row.time,
      t.kinds[row.kind] ?? row.kind,
      row.spot,
      row.fileName,
      row.rateBp ? row.rateBp / 100 : null,
      ...row.amounts,
      row.id,
    ]),
    [null, t.total, null, null, null, ...totals, null],
  ]);
}
