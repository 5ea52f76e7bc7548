const MAX_FRAME_COUNT = 30
const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/
// Hermes and V8: "    at name (location:line:column)" or "    at location:line:column".
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?([\w$.<>?]{1,80}) \()?.*:(\d+):(\d+)\)?$/

/** A stack starts with the message, whose lines can look like frames. */
function removeMessage(stack, message) {
  if (!message) return stack
  const messageIndex = stack.indexOf(`: ${message}`)
  return messageIndex < 0 ? stack : stack.slice(messageIndex + 2 + message.length)
}

/**
 * Reduces a thrown value to its error name and "function:line:column" frames. The message can hold
 * a site name and a file path can hold an installation's identifier, so both are left out.
 */
export function createCrashReport(error) {
  const name = String(error?.name)
  const frames = removeMessage(String(error?.stack), error?.message)
    .split('\n')
    .slice(1)
    .map((line) => FRAME_PATTERN.exec(line))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = 'anonymous', line, column]) => `${functionName}:${line}:${column}`)
  return { name: ERROR_NAME_PATTERN.test(name) ? name : 'Error', frames }
}
