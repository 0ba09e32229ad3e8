import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    headline: 'Someone filmed your best wave.',
    pitch: 'Check in when you paddle out. Your rides are waiting when you come in.',
    email: 'E-mail',
    emailInvalid: 'Enter an address like name@example.com.',
    sendCode: 'Send me a code',
    code: 'Six-digit code',
    codeInvalid: 'The code has six digits.',
    sentTo: (email: string) => `We sent it to ${email}.`,
    inTerminal: 'This server sends no mail: the code is printed in its terminal.',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    otherAddress: 'Use another address',
  },
  ja: {
    headline: 'あの一本、誰かが撮っている。',
    pitch: '海に入る前にチェックイン。上がるころには、あなたのライディングが届いています。',
    email: 'メールアドレス',
    emailInvalid: 'name@example.com の形式で入力してください。',
    sendCode: '確認コードを送る',
    code: '6桁の確認コード',
    codeInvalid: '確認コードは6桁の数字です。',
    sentTo: (email: string) => `${email} に送信しました。`,
    inTerminal: 'このサーバーはメールを送信しません。コードはターミナルに表示されます。',
    signIn: 'ログイン',
    resend: 'コードを再送信',
    resent: '新しいコードを送信しました。',
    otherAddress: 'アドレスを変更',
  },
});
