function translateInstruction(translate, key) {
  return { title: translate(`${key}.title`), body: translate(`${key}.body`) }
}

/** { title, body }: what to do next in Map shade. `rejection` is useAutomaticMapping's result. */
export function describeMappingStep({ mode, guidance, rejection }, translate) {
  if (mode.tool !== 'automatic') {
    const step = mode.isTracing ? 'tracing' : mode.tool
    return translateInstruction(translate, `scan.map.${mode.layer}.${step}`)
  }
  if (guidance.action === 'done') return translateInstruction(translate, 'scan.map.done')
  if (rejection) return translateInstruction(translate, `scan.map.rejections.${rejection}`)
  return {
    title: translate(`scan.map.actions.${guidance.action}`),
    body: translate(
      guidance.sunPathCoveragePct < 1 || !guidance.missingPart
        ? 'scan.map.standHere'
        : `scan.map.missing.${guidance.missingPart}`,
    ),
  }
}
