/** Finds the messages in the source: each call of `t`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import ts from 'typescript';

import { filesUnder, ROOT } from '../project';

const SOURCE_FOLDERS = ['app', 'backend', 'components', 'hooks', 'lib', 'locales'];

export interface SourceMessage {
  english: string;
  context?: string;
  file: string;
}

interface Placeholders {
  names: Set<string>;
  /** Those that are printed, where the rest only choose a case. */
  printed: Set<string>;
  /** Each case of a select but `other`, as `worn:retainers`. */
  choices: Set<string>;
}

/** Throws if the message is not ICU, or uses more of it than `t` does. */
export function placeholdersOf(message: string): Placeholders {
  const found: Placeholders = { names: new Set(), printed: new Set(), choices: new Set() };
  function visit(tokens: CompiledMessage, counted?: string): void {
    for (const token of tokens) {
      if (token === '#' && counted) found.printed.add(counted);
      if (typeof token === 'string') continue;
      const [name, kind] = token;
      found.names.add(name);
      if (!kind) {
        found.printed.add(name);
        continue;
      }
      if (kind !== 'plural' && kind !== 'select') throw new Error(`{${name}} may be a plural or a select, not ${kind}`);
      const { offset, ...cases } = token[2] as Record<string, CompiledMessage>;
      if (offset || !cases.other) throw new Error(`{${name}} needs an "other" case, and can have no offset`);
      for (const [label, inside] of Object.entries(cases)) {
        if (kind === 'select' && label !== 'other') found.choices.add(`${name}:${label}`);
        visit(inside, kind === 'plural' ? name : counted);
      }
    }
  }
  visit(compileMessageOrThrow(message));
  return found;
}

function textOf(node: ts.Node | undefined): string {
  if (node && ts.isStringLiteralLike(node)) return node.text;
  if (node && ts.isBinaryExpression(node)) return textOf(node.left) + textOf(node.right);
  throw new Error('Write the message and its context out as text, with {placeholders} for what varies');
}

function readCall(call: ts.CallExpression): Omit<SourceMessage, 'file'> {
  if (!ts.findAncestor(call, ts.isFunctionLike))
    throw new Error('This is worded before the language is known. Write () => t(…)');
  const [message, values] = call.arguments;
  const english = textOf(message);
  if (values && (!ts.isObjectLiteralExpression(values) || values.properties.some(ts.isSpreadAssignment)))
    throw new Error('Name each value in the call');
  const given = new Map(values?.properties.map((property) => [property.name!.getText(), property]));
  const context = given.get('context');
  given.delete('context');
  const [wanted, got] = [placeholdersOf(english).names, given.keys()].map((names) => [...names].sort().join(', '));
  if (wanted !== got) throw new Error(`The message takes {${wanted}}, and is given {${got}}`);
  return { english, context: context && textOf((context as ts.PropertyAssignment).initializer) };
}

/** `places` are files or folders. */
export function readMessages(places = SOURCE_FOLDERS): { messages: SourceMessage[]; problems: string[] } {
  const [messages, problems]: [SourceMessage[], string[]] = [[], []];
  const files = places.flatMap((place) => filesUnder(path.resolve(ROOT, place))).filter((file) => /\.tsx?$/.test(file));
  for (const fullPath of files) {
    const [file, text] = [path.relative(ROOT, fullPath), readFileSync(fullPath, 'utf8')];
    if (!/\bt\(/.test(text)) continue;
    const source = ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true);
    const visit = (node: ts.Node): void => {
      try {
        if (ts.isCallExpression(node) && node.expression.getText() === 't') messages.push({ ...readCall(node), file });
      } catch (error) {
        const { line } = source.getLineAndCharacterOfPosition(node.getStart());
        problems.push(`${file}:${line + 1}: ${(error as Error).message}`);
      }
      node.forEachChild(visit);
    };
    visit(source);
  }
  return { messages, problems };
}
