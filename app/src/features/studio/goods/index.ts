export { MakeGoods } from './make-goods';
export { PrintSize } from './print-size';
