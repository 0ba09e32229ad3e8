export { HistoryScreen as default } from '@/features/purchases/history-screen';
