import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const TARGET_DIRECTORY = 'targets/watch';

registerDynamicLanguage({ swift });

export function listSwiftFiles(): string[] {
  return readdirSync(TARGET_DIRECTORY).filter((fileName) => fileName.endsWith('.swift'));
}

export function readSwiftFile(fileName: string): string {
  return readFileSync(path.join(TARGET_DIRECTORY, fileName), 'utf8');
}

/** The parser marks a syntax error with an ERROR node, or with an empty node for a missing token. */
export function findSyntaxErrorLines(source: string): number[] {
  function findErrorNodes(node: SgNode): SgNode[] {
    const isError = node.kind() === 'ERROR' || node.text() === '';
    return isError ? [node] : node.children().flatMap(findErrorNodes);
  }
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

/** Returns the declared type of each property, by struct name and property name. */
export function parseStructFields(source: string): Record<string, Record<string, string>> {
  const structs = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'class_declaration', regex: '^struct' } });
  return Object.fromEntries(
    structs.map((struct) => {
      const fields = struct.findAll({ rule: { kind: 'property_declaration' } }).map((property) => [
        property.field('name').text(),
        property
          .find({ rule: { kind: 'type_annotation' } })
          .child(1)
          .text(),
      ]);
      return [struct.field('name').text(), Object.fromEntries(fields)];
    }),
  );
}
