import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATA_INVENTORY } from '@dastak/domain/account/inventory';
import ts from 'typescript';

export interface QueryShape {
  location: string;
  /** Undefined when the code chooses the collection at run time. */
  collectionName?: string;
  isCollectionGroup: boolean;
  equalityFields: string[];
  /** Range filters and sort orders, as `field ASCENDING` or `field DESCENDING`. */
  orderedFields: string[];
}

const CONSTRAINT_NAMES = ['where', 'orderBy'];

function listDescendants(node: ts.Node): ts.Node[] {
  const descendants = [node];
  node.forEachChild((child) => void descendants.push(...listDescendants(child)));
  return descendants;
}

function getCalleeName({ expression }: ts.CallExpression) {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

function readArgument(call: ts.CallExpression, index: number) {
  return call.arguments[index]?.getText().replaceAll("'", '');
}

/** The whole query that a constraint belongs to: a `query(...)` call or a method chain. */
function getQueryExpression(constraint: ts.CallExpression): ts.Node {
  if (ts.isIdentifier(constraint.expression))
    return ts.findAncestor(constraint.parent, ts.isCallExpression)!;
  let expression: ts.Node = constraint;
  while (
    ts.isPropertyAccessExpression(expression.parent) &&
    ts.isCallExpression(expression.parent.parent)
  ) {
    expression = expression.parent.parent;
    if (['get', 'count', 'stream'].includes(getCalleeName(expression as ts.CallExpression))) break;
  }
  return expression;
}

/** The nodes of `expression`, and those of each local constant that a chain or `query()` starts from. */
function expandQuery(expression: ts.Node): ts.Node[] {
  const nodes = listDescendants(expression);
  const baseNames = nodes
    .filter(ts.isIdentifier)
    .filter(
      ({ parent }) =>
        ts.isPropertyAccessExpression(parent) ||
        (ts.isCallExpression(parent) && getCalleeName(parent) === 'query'),
    )
    .map(({ text }) => text);
  const scope = ts.findAncestor(expression, (node) => ts.isSourceFile(node.parent))!;
  const initializers = listDescendants(scope)
    .filter(ts.isVariableDeclaration)
    .filter(
      (declaration) =>
        baseNames.includes(declaration.name.getText()) && declaration.end < expression.pos,
    )
    .flatMap(({ initializer }) =>
      initializer && !ts.isAwaitExpression(initializer) ? [initializer] : [],
    );
  return [...initializers.flatMap(expandQuery), ...nodes];
}

function findCollectionName(nodes: ts.Node[]) {
  return nodes.filter(ts.isStringLiteral).find(({ text }) => text in DATA_INVENTORY)?.text;
}

/** Finds every Firestore query that has a filter or an order, in the web and the Admin SDK's syntax. */
export function findQueries(sources: Record<string, string>): QueryShape[] {
  const allNodes = Object.entries(sources).flatMap(([path, text]) =>
    listDescendants(ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true)),
  );
  const collectionGetters = new Map(
    allNodes
      .filter(ts.isFunctionDeclaration)
      .filter(({ name }) => name?.text.endsWith('Collection'))
      .map((declaration) => [
        declaration.name!.text,
        findCollectionName(listDescendants(declaration)),
      ]),
  );
  const constraints = allNodes
    .filter(ts.isCallExpression)
    .filter((call) => CONSTRAINT_NAMES.includes(getCalleeName(call)));

  return [...new Set(constraints.map(getQueryExpression))].map((expression) => {
    const nodes = expandQuery(expression);
    const calls = nodes.filter(ts.isCallExpression).sort((first, second) => first.end - second.end);
    const filters = calls.filter((call) => getCalleeName(call) === 'where');
    const equalityFilters = filters.filter((call) =>
      ['==', 'in', 'array-contains'].includes(readArgument(call, 1)!),
    );
    const orders = new Map(
      [
        ...filters.filter((call) => !equalityFilters.includes(call)),
        ...calls.filter((call) => getCalleeName(call) === 'orderBy'),
      ].map((call) => [
        readArgument(call, 0),
        readArgument(call, 1) === 'desc' ? 'DESCENDING' : 'ASCENDING',
      ]),
    );
    return {
      location: `${expression.getSourceFile().fileName}: ${expression.getText().replace(/\s+/g, ' ')}`,
      collectionName:
        findCollectionName(nodes) ??
        calls.map((call) => collectionGetters.get(getCalleeName(call))).find(Boolean),
      isCollectionGroup: calls.some((call) => getCalleeName(call) === 'collectionGroup'),
      equalityFields: equalityFilters.map((call) => readArgument(call, 0)!),
      orderedFields: [...orders].map((order) => order.join(' ')),
    };
  });
}

export function readSources(...directories: string[]): Record<string, string> {
  const paths = directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((path) =>
      join(directory, path),
    ),
  );
  return Object.fromEntries(
    paths.filter((path) => path.endsWith('.ts')).map((path) => [path, readFileSync(path, 'utf8')]),
  );
}
