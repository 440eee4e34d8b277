import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import ts from 'typescript'

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../..')
export const MODULE_NAMES = readdirSync(path.join(MOBILE_DIRECTORY, 'modules')).filter(
  (name) => !name.startsWith('.')
)

registerDynamicLanguage({ swift, kt: kotlin })

/** Paths are relative to mobile/. */
export function listFiles(directory, pattern) {
  return readdirSync(path.join(MOBILE_DIRECTORY, directory), { recursive: true })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(directory, filePath))
}

export function readSource(filePath) {
  return readFileSync(path.join(MOBILE_DIRECTORY, filePath), 'utf8')
}

export function readModuleConfig(moduleName) {
  return JSON.parse(readSource(`modules/${moduleName}/expo-module.config.json`))
}

/** tree-sitter recovers from a missing token by inserting an empty node, not an ERROR node. */
export function findSyntaxErrors(filePath, source = readSource(filePath)) {
  return listNodes(parseSource(filePath, source))
    .filter((node) => node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    .map((node) => `line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`)
}

/** Reads the `Name`, `Events`, `Function` and `AsyncFunction` calls of an Expo module definition. */
export function readNativeDefinition(moduleName, platform) {
  const className = readModuleConfig(moduleName)[platform].modules[0].split('.').at(-1)
  const filePattern = new RegExp(`/${className}\\.${platform === 'apple' ? 'swift' : 'kt'}$`)
  const [filePath] = listFiles(`modules/${moduleName}`, filePattern)
  const calls = parseSource(filePath).findAll({ rule: { kind: 'call_expression' } })
  const findCalls = (callee) => calls.filter((call) => call.child(0).text() === callee)
  const readArguments = (call) =>
    readStrings(call.find({ rule: { kind: 'value_arguments' } }).text())

  const readSignatures = (callee, isAsync) =>
    findCalls(callee).map((call) => {
      const closureRule = { rule: { kind: 'lambda_literal' } }
      const closure = call.find(closureRule) ?? call.parent().find(closureRule)
      const header = closure.children().find((node) => /^lambda_/.test(node.kind()))
      const parameterKind = platform === 'apple' ? 'lambda_parameter' : 'variable_declaration'
      const parameterNames = (header?.findAll({ rule: { kind: parameterKind } }) ?? [])
        .filter((parameter) => !parameter.text().endsWith(': Promise'))
        .map((parameter) => parameter.child(0).text())
      return formatSignature(readArguments(call)[0], parameterNames, isAsync)
    })

  return {
    name: findCalls('Name').flatMap(readArguments)[0],
    eventNames: findCalls('Events').flatMap(readArguments),
    signatures: [
      ...readSignatures('Function', false),
      ...readSignatures('AsyncFunction', true),
    ].sort(),
  }
}

/** A method whose comment starts with "iOS only" or "Android only" belongs to that platform. */
export function readDeclaration(moduleName, platform) {
  const source = listFiles(`modules/${moduleName}`, /^\w+\.ts$/)
    .map(readSource)
    .join('\n')
  const [, interfaceName, name] = /NativeModule<(\w+)>\('(\w+)'\)/.exec(source)
  const { members } = ts
    .createSourceFile('module.ts', source, ts.ScriptTarget.Latest, true)
    .statements.find((node) => ts.isInterfaceDeclaration(node) && node.name.text === interfaceName)
  const otherPlatformComment = platform === 'apple' ? '/** Android only' : '/** iOS only'
  const addListener = members.find((member) => member.name.text === 'addListener')

  return {
    name,
    eventNames: addListener ? readStrings(addListener.parameters[0].getText()) : [],
    signatures: members
      .filter((member) => member !== addListener)
      .filter((member) => !member.getFullText().includes(otherPlatformComment))
      .map((member) =>
        formatSignature(
          member.name.text,
          member.parameters.map((parameter) => parameter.name.text),
          member.type.getText().startsWith('Promise<')
        )
      )
      .sort(),
  }
}

function parseSource(filePath, source = readSource(filePath)) {
  return parse(path.extname(filePath).slice(1), source).root()
}

function listNodes(node) {
  return [node, ...node.children().flatMap(listNodes)]
}

function readStrings(text) {
  return [...text.matchAll(/["'](\w+)["']/g)].map(([, value]) => value)
}

function formatSignature(name, parameterNames, isAsync) {
  return `${name}(${parameterNames.join(', ')})${isAsync ? ' async' : ''}`
}
