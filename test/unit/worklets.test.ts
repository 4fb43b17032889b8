import path from 'node:path';
import ts from 'typescript';

// The browser has one runtime, so only a tablet throws when a worklet calls a non-worklet.

const WORKLET_HOOK_PATTERN =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|with(Decay|Spring|Timing))$/;
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(typescript|react-native-(reanimated|worklets))\/|\/(globals|timers)\.d\.ts$/;

function hasWorkletDirective(node) {
  const expression = node.body?.statements?.[0]?.expression;
  return expression !== undefined && expression.text === 'worklet';
}

function isWorkletCallback(node) {
  if (!ts.isCallExpression(node.parent)) {
    return false;
  }
  const callee = node.parent.expression.getText();
  return (
    WORKLET_HOOK_PATTERN.test(callee) ||
    (callee.startsWith('Gesture.') && !callee.includes('runOnJS(true)'))
  );
}

function findEnclosingWorklet(node) {
  return ts.findAncestor(
    node,
    ancestor =>
      ts.isFunctionLike(ancestor) &&
      (hasWorkletDirective(ancestor) || isWorkletCallback(ancestor)),
  );
}

function canRunInWorklet(declaration) {
  return (
    WORKLET_LIBRARY_PATTERN.test(declaration.getSourceFile().fileName) ||
    findEnclosingWorklet(declaration) !== undefined ||
    declaration.getFullText().includes('Must be a worklet')
  );
}

function listNonWorkletCalls(program) {
  const checker = program.getTypeChecker();
  const calls = [];
  function visitNode(node) {
    if (ts.isCallExpression(node) && findEnclosingWorklet(node)) {
      const declaration = checker.getResolvedSignature(node)?.declaration;
      if (!declaration || !canRunInWorklet(declaration)) {
        const fileName = path.relative('.', node.getSourceFile().fileName);
        calls.push(`${fileName}: ${node.expression.getText()}`);
      }
    }
    ts.forEachChild(node, visitNode);
  }
  for (const fileName of program.getRootFileNames()) {
    visitNode(program.getSourceFile(fileName));
  }
  return calls;
}

test('worklets call only worklets', () => {
  const {config} = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const {fileNames, options} = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    process.cwd(),
  );

  expect(listNonWorkletCalls(ts.createProgram(fileNames, options))).toEqual([]);
});
