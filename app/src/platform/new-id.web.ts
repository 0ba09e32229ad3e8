// Unlike crypto.randomUUID, this also works on a page served over plain HTTP on a local network.
export { v4 as newId } from 'uuid';
