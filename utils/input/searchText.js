/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS = { ß: 'ss', ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe' }

function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßłøđæœ]/g, (letter) => BASE_LETTERS[letter])
}

/**
 * Returns `search(query)`, which lists the items whose text holds every word of the query, in any
 * order and whatever its case and accents. Each item's text is normalized once.
 */
export function createSearch(items, getText) {
  let itemTexts = null
  return function search(query) {
    const words = normalizeText(query).split(/\s+/).filter(Boolean)
    if (words.length === 0) return items
    itemTexts ??= items.map((item) => normalizeText(getText(item)))
    return items.filter((_item, index) => words.every((word) => itemTexts[index].includes(word)))
  }
}
