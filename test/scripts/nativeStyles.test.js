// className has no effect under Jest and is real CSS in a browser, so only this file checks what
// NativeWind compiles for a phone.

import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parseSync, traverse } from '@babel/core'
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn'

const ROOT_DIRECTORY = path.join(__dirname, '../..')

function compileNativeRules() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  )
  return cssToReactNativeRuntime(css, { ignorePropertyWarningRegex: ['^--tw-'] }).rules
}

/** The words of every string in a className attribute or in a variable named after one. */
function listClassNames(filePath) {
  const classNames = []
  function collectWords(nodePath, text) {
    const isClassName = nodePath.findParent(({ node }) =>
      /class_?name$/i.test((node.type === 'JSXAttribute' ? node.name : node.id)?.name),
    )
    if (isClassName && !nodePath.parentPath.isBinaryExpression())
      classNames.push(...text.split(/\s+/).filter(Boolean))
  }
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } }
  traverse(parseSync(readFileSync(filePath, 'utf8'), options), {
    StringLiteral: (nodePath) => collectWords(nodePath, nodePath.node.value),
    TemplateElement: (nodePath) => collectWords(nodePath, nodePath.node.value.raw),
  })
  return classNames
}

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(ROOT_DIRECTORY, directory, name))
}

/** A second rule means that two utilities share the name; a variable remounts its view. */
function isPlainNativeStyle(ruleSet) {
  return (
    ruleSet?.n?.length === 1 &&
    ruleSet.n[0].d?.length > 0 &&
    !ruleSet.warnings &&
    !ruleSet.variables
  )
}

test('every class of the app compiles to one native style', () => {
  const rules = compileNativeRules()
  const classNames = new Set(
    ['components', 'screens'].flatMap(listSourceFiles).flatMap(listClassNames),
  )

  expect(classNames.size).toBeGreaterThan(100)
  expect([...classNames].filter((className) => !isPlainNativeStyle(rules[className]))).toEqual([])
})
