import type { PrintedLink } from '@surf/core/outings';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { openPage } from '@/platform/browser';
import { defineStrings, useStrings } from '@/platform/i18n';
import { copyLink, hasShareSheet, sendLink } from '@/platform/send-link';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { palettes, radius, space } from './theme';

const strings = defineStrings({
  en: {
    scan: 'Scan to find your ride',
    qr: 'QR code of the link',
    send: 'Send the link',
    copy: 'Copy the link',
    print: 'Printable card',
    forInstagram: 'Link copied. Paste it into a link sticker in your story.',
  },
  ja: {
    scan: 'スキャンして、\nあなたの一本を探そう',
    qr: 'リンクのQRコード',
    send: 'リンクを送る',
    copy: 'リンクをコピー',
    print: '印刷用カード',
    forInstagram: 'リンクをコピーしました。ストーリーズのリンクスタンプに貼り付けてください。',
  },
});

/** Dark on white in both schemes, which is what scanners read. */
export function QrCard({ url, qr }: PrintedLink): ReactNode {
  const t = useStrings(strings);
  return (
    <Column align="center" style={styles.card}>
      <Column role="img" aria-label={t.qr} style={styles.code}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${qr.size} ${qr.size}`}>
          <Path d={qr.path} fill={palettes.light.ink} />
        </Svg>
      </Column>
      <Text kind="title" center style={{ color: palettes.light.ink }}>
        {t.scan}
      </Text>
      <Text kind="small" center selectable style={{ maxWidth: '100%', color: palettes.light.muted }}>
        {url}
      </Text>
    </Column>
  );
}

/** `quiet` leaves the accent to the screen's own main action. */
export function ShareActions({ url, cardUrl, quiet }: PrintedLink & { quiet?: boolean }): ReactNode {
  const t = useStrings(strings);
  const main = quiet ? 'secondary' : 'primary';
  const toLine = (): void => void Linking.openURL(`https://line.me/R/share?text=${encodeURIComponent(url)}`);
  // Instagram takes no link from another app.
  const toInstagram = (): void =>
    void copyLink(url, t.forInstagram).then(() => Linking.openURL('https://www.instagram.com/'));
  return (
    <Column gap="sm">
      {hasShareSheet() && <Button kind={main} icon={Send} label={t.send} onPress={() => sendLink(url)} />}
      <Row wrap>
        <Button kind="secondary" icon={MessageCircle} label="LINE" onPress={toLine} style={styles.action} />
        <Button
          kind="secondary"
          icon={Camera}
          label="Instagram"
          onPress={toInstagram}
          style={styles.action}
        />
      </Row>
      <Row wrap>
        <Button
          kind={hasShareSheet() ? 'secondary' : main}
          icon={Copy}
          label={t.copy}
          onPress={() => void copyLink(url)}
          style={styles.action}
        />
        <Button
          kind="secondary"
          icon={Printer}
          label={t.print}
          onPress={() => void openPage(cardUrl)}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: space.xl, borderRadius: radius.lg, backgroundColor: '#FFFFFF' },
  code: { width: '100%', maxWidth: 320, aspectRatio: 1 },
  action: { flexGrow: 1 },
});
