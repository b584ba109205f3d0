// The read API of firebase/firestore over the stored-data sample. It applies no security rules.
import { posix } from 'node:path';

import get from 'lodash/get';
import sortByOrders from 'lodash/orderBy';

import { readSamplePart } from '@/test/storedData/sampleFiles';

const DOCUMENTS_BY_PATH = readSamplePart('v1', 'firestore');
const METADATA = { fromCache: false };

const PREDICATES_BY_OPERATOR = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value !== null && value < operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '>': (value, operand) => value !== null && value > operand,
  '>=': (value, operand) => value !== null && value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
};

export const doc = (_firestore, path: string) => ({ path });
export const collection = (_firestore, path: string) => ({ path, constraints: [] });
export const query = ({ path }, ...constraints) => ({ path, constraints });
export const documentId = () => 'id';
export const limit = (maxCount: number) => ({ maxCount });
export const orderBy = (field: string, direction = 'asc') => ({ order: { field, direction } });
export const where = (field: string, operator: string, operand: unknown) => ({
  isMatch: (data) => PREDICATES_BY_OPERATOR[operator](get(data, field), operand),
});

export function onSnapshot(target, _options, observer) {
  const snapshot = target.constraints ? getQuerySnapshot(target) : getDocumentSnapshot(target.path);
  const timer = setTimeout(() => (observer.next ?? observer)(snapshot));
  return () => clearTimeout(timer);
}

function getDocumentSnapshot(path: string) {
  return { id: posix.basename(path), metadata: METADATA, data: () => DOCUMENTS_BY_PATH[path] };
}

function getQuerySnapshot({ path, constraints }) {
  const orders = constraints.flatMap(({ order }) => order ?? []);
  const matchingDocuments = Object.keys(DOCUMENTS_BY_PATH)
    .filter((documentPath) => posix.dirname(documentPath) === path)
    .map(getDocumentSnapshot)
    .filter((document) => constraints.every(({ isMatch }) => isMatch?.(document.data()) ?? true));
  const docs = sortByOrders(
    matchingDocuments,
    orders.map(
      ({ field }) =>
        (document) =>
          get(document.data(), field),
    ),
    orders.map(({ direction }) => direction),
  ).slice(0, constraints.find(({ maxCount }) => maxCount)?.maxCount);
  const changes = docs.map((document) => ({ type: 'added', doc: document }));
  return { docs, metadata: METADATA, docChanges: () => changes };
}
