// Writes assets/licenses.json, which About shows: the licence of each of the app's dependencies.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { dependencies } from '../package.json'

const ROOT_DIRECTORY = path.join(__dirname, '..')
/** Packages whose package.json has no license field, by their LICENSE file. */
const UNDECLARED_LICENSES = { suncalc: 'BSD-2-Clause' }

/** Joins the lines of each paragraph, so that the text wraps at the screen's width. */
function unwrapParagraphs(text) {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n')
}

function readLicense(name) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name)
  const readPackageFile = (fileName) => readFileSync(path.join(directory, fileName), 'utf8')
  const { license = UNDECLARED_LICENSES[name], homepage } = JSON.parse(
    readPackageFile('package.json'),
  )
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readPackageFile)
  return {
    name,
    license,
    text: unwrapParagraphs(texts.join('\n\n') || `${license}\n\n${homepage}`),
  }
}

const licenses = Object.keys(dependencies).map(readLicense)
writeFileSync(path.join(ROOT_DIRECTORY, 'assets/licenses.json'), `${JSON.stringify(licenses)}\n`)
console.log(`Wrote ${licenses.length} licences`)
