// Runs in the page as a classic script. auditPage() returns one message for each layout or
// accessibility defect of the front screen or sheet.

window.auditPage = function auditPage(minTouchSize) {
  const TOLERANCE_PX = 1.5
  const CONTROL_ROLES = ['button', 'link', 'switch', 'checkbox', 'radio', 'tab', 'slider']
  const CONTROL_SELECTOR = [
    'button, input, textarea, [tabindex="0"]',
    ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  ].join(', ')

  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], svg')
  // Icon glyphs are in the Private Use Area.
  const getText = (element) => element.textContent.replace(/\p{Co}/gu, '').trim()
  const getName = (element) => element.getAttribute('aria-label') || getText(element)
  const quoteText = (text) => `"${text.slice(0, 50)}"`

  /** Whether an ancestor cuts off a part of `box` that cannot be scrolled into view. */
  function isCutOff(element, box) {
    let [canClipX, canClipY] = [true, true]
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent)
      const bounds = parent.getBoundingClientRect()
      canClipX &&= !['auto', 'scroll'].includes(overflowX)
      canClipY &&= !['auto', 'scroll'].includes(overflowY)
      const excessX = Math.max(bounds.left - box.left, box.right - bounds.right)
      const excessY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom)
      const isBoundary = overflowX !== 'visible' || parent.matches('button, [role="button"]')
      if (isBoundary && canClipX && excessX > TOLERANCE_PX) return true
      if (isBoundary && canClipY && excessY > TOLERANCE_PX) return true
    }
    return false
  }

  function findBrokenWord(element) {
    const range = document.createRange()
    for (const node of element.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE) continue
      for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,}/gu)) {
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        if (range.getClientRects().length > 1) return word
      }
    }
    return null
  }

  function auditText(element) {
    const text = quoteText(getText(element))
    const isTruncated =
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      (getComputedStyle(element).overflowY !== 'visible' &&
        element.scrollHeight > element.clientHeight + 4)
    if (isTruncated) return `truncated text: ${text}`
    if (isCutOff(element, element.getBoundingClientRect())) return `overflowing text: ${text}`
    const brokenWord = findBrokenWord(element)
    return brokenWord && `word broken across lines: ${quoteText(brokenWord)}`
  }

  function auditControl(element) {
    // A field is an input inside a pressable box: the input has the label, and the box the size.
    if (element.querySelector('input, textarea')) return null
    const name = getName(element)
    if (!name) return `control without a label: ${element.outerHTML.slice(0, 90)}`
    if (!element.matches('[role], button, input, textarea')) {
      return `control without a role: ${quoteText(name)}`
    }
    const box =
      element.matches('input, textarea') &&
      element.parentElement.closest('[tabindex], [role="switch"]')
    const { offsetWidth: width, offsetHeight: height } = box || element
    const isSmall = Math.min(width, height) < minTouchSize
    return isSmall && `touch target of ${width}x${height}: ${quoteText(name)}`
  }

  const selectShown = (selector) => [...root.querySelectorAll(selector)].filter(isShown)
  const texts = selectShown('[dir="auto"]:not(input, textarea)').filter(getText)
  // The empty focusable elements without a size are the focus traps of a modal.
  const controls = selectShown(CONTROL_SELECTOR).filter((element) => element.offsetHeight > 0)
  const missingTranslations = root.innerHTML.match(/\[missing [^\]]*\]/g) ?? []
  const messages = [...missingTranslations, ...texts.map(auditText), ...controls.map(auditControl)]
  return [...new Set(messages.filter(Boolean))]
}
