import { describe, expect, test } from 'vitest';

import {
  MAX_TAPS_PER_REQUEST,
  PROTOCOL_VERSION,
  watchRequestSchema,
  watchSnapshotSchema,
} from '@/domain/watch/messages';
import { REQUEST_FIXTURE, SNAPSHOT_FIXTURES } from '@/test/fixtures/watchMessages';
import {
  findSyntaxErrorLines,
  listSwiftFiles,
  parseStructFields,
  readSwiftFile,
} from '@/test/support/watch/swiftSource';

const messagesSource = readSwiftFile('Messages.swift');
const fieldsByStruct = parseStructFields(messagesSource);

const SCALAR_CHECKS = {
  String: (value: unknown) => typeof value === 'string',
  Bool: (value: unknown) => typeof value === 'boolean',
  Double: (value: unknown) => typeof value === 'number',
  // Int has 32 bits on arm64_32 watches.
  Int: (value: number) => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
};

/** Asserts that `value` has exactly the fields and types of `swiftType`. */
function expectSwiftType(value: unknown, swiftType: string, path = swiftType): void {
  if (swiftType.endsWith('?')) {
    if (value !== null) expectSwiftType(value, swiftType.slice(0, -1), path);
  } else if (swiftType.startsWith('[')) {
    expect(value, path).toBeInstanceOf(Array);
    for (const item of value as unknown[]) expectSwiftType(item, swiftType.slice(1, -1), path);
  } else if (swiftType in SCALAR_CHECKS) {
    expect(value, path).toSatisfy(SCALAR_CHECKS[swiftType]);
  } else {
    const fields = fieldsByStruct[swiftType];
    expect(Object.keys(value).sort(), path).toEqual(Object.keys(fields).sort());
    for (const [name, fieldType] of Object.entries(fields)) {
      expectSwiftType(value[name], fieldType, `${path}.${name}`);
    }
  }
}

describe('syntax', () => {
  test.each(listSwiftFiles())('%s parses', (fileName) => {
    expect(findSyntaxErrorLines(readSwiftFile(fileName))).toEqual([]);
  });

  test.each(['struct Score { let points: Int', 'let total = add(1, 2'])(
    'the check rejects "%s"',
    (source) => {
      expect(findSyntaxErrorLines(source)).toContain(1);
    },
  );
});

describe('messages', () => {
  test.each(Object.entries(SNAPSHOT_FIXTURES))(
    'the %s snapshot fits both declarations',
    (_, snapshot) => {
      expect(watchSnapshotSchema.parse(snapshot)).toEqual(snapshot);
      expectSwiftType(snapshot, 'WatchSnapshot');
    },
  );

  test('the request fits both declarations', () => {
    expect(watchRequestSchema.parse(REQUEST_FIXTURE)).toEqual(REQUEST_FIXTURE);
    expectSwiftType(REQUEST_FIXTURE, 'WatchRequest');
  });

  test('the constants are equal on both sides', () => {
    expect(messagesSource).toContain(`static let version = ${PROTOCOL_VERSION}\n`);
    expect(messagesSource).toContain(`static let maxTapsPerRequest = ${MAX_TAPS_PER_REQUEST}\n`);
  });
});
