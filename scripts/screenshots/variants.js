const DEFAULT_VARIANTS = [
  { size: '360x640' },
  { size: '390x844' },
  { size: '430x932' },
  { size: '360x640', language: 'de' },
  { size: '360x640', language: 'hu' },
  { size: '360x640', fontScale: 1.3 },
]

function describeVariant({ size = '390x844', language = 'en', fontScale = 1 }) {
  const [width, height] = size.split('x').map(Number)
  if (!(width > 0 && height > 0)) throw new Error(`--size must be <width>x<height>, got "${size}"`)
  if (!(fontScale > 0)) throw new Error('--font-scale must be a positive factor, such as 1.3')
  const suffixes = [
    language !== 'en' && language,
    fontScale !== 1 && `font${Math.round(fontScale * 100)}`,
  ]
  return {
    directoryName: [size, ...suffixes.filter(Boolean)].join('-'),
    options: { viewport: { width, height }, language, fontScale },
  }
}

/** The screen sizes, languages and font scales that the command-line `flags` select. */
export function listVariants(flags) {
  const { size, language, 'font-scale': fontScale } = flags
  if (!size && !language && !fontScale) return DEFAULT_VARIANTS.map(describeVariant)
  return (size?.split(',') ?? [undefined]).map((oneSize) =>
    describeVariant({ size: oneSize, language, fontScale: fontScale && Number(fontScale) }),
  )
}
