import * as fc from 'fast-check'

import { createRange } from '../../../utils/arrays'
import { parseHorizonFile } from '../../../utils/shade/horizonFile'
import { HorizonFileError } from '../../../utils/shade/horizonFileError'
import { formatHorizonFile, HORIZON_FORMATS } from '../../../utils/shade/horizonFileFormats'
import { createUnknownHorizon } from '../../../utils/shade/obstruction'

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 }
const CARDINAL_ELEVATIONS = [5.5, 30, 12.5, 8]
const PAIRS = '0,5.5\n90,30\n180,12.5\n270,8'

function readCardinalElevations(text, options) {
  const { horizon } = parseHorizonFile(text, options)
  return [0, 90, 180, 270].map((azimuthDeg) => horizon[azimuthDeg])
}

function catchError(text) {
  try {
    return parseHorizonFile(text)
  } catch (error) {
    return error
  }
}

describe('formats', () => {
  const southRows = [
    [-180, 5.5],
    [-90, 30],
    [0, 12.5],
    [90, 8],
    [180, 5.5],
  ]

  test.each(
    Object.entries({
      'PVGIS upload': '5.5\n30\n12.5\n8\n',
      'Forecast.Solar': '5.5,30,12.5,8',
      'PVGIS download': [
        'Latitude (deg.): 45.000',
        'Longitude (deg.): 8.000',
        'A_hor\t\tH_hor\t\tA_sun(w)\t\tH_sun(w)',
        ...southRows.map((row) => [...row, -60, 2.5].join('\t\t')),
        'A_hor: Azimuth (0 = S, 90 = W, -90 = E) (degree)',
        'PVGIS (c) European Union, 2001-2024',
      ].join('\n'),
      'PVGIS JSON': JSON.stringify({
        outputs: { horizon_profile: southRows.map((row) => ({ A: row[0], H_hor: row[1] })) },
      }),
      'PV*SOL': southRows.map((row) => row.join(' ')).join('\r\n'),
      PVsyst: 'Survey of 12 March\n-180;5.5\n-90;30\nNeighbour\n0;12.5\n90;8',
      SunEye: [
        'Latitude:,45.0',
        'begin data',
        '"Compass Heading (North=0; East=90)","Azimuth (south=0)","Average Elevation","Maximum Elevation"',
        ...southRows.map((row) => [row[0] + 180, ...row, 60].join(',')),
      ].join('\n'),
      'Stellarium, out of order': '# Az Alt\n180 12.5\n0\t5.5\n270   8 # oak\n90 30',
    }),
  )('reads %s', (_name, text) => {
    expect(readCardinalElevations(text)).toEqual(CARDINAL_ELEVATIONS)
  })

  test('Two azimuth conventions: the PV*SOL row "-90 30" is east, and exports unchanged', () => {
    const { horizon } = parseHorizonFile('-90 30')
    expect(horizon[90]).toBe(30)
    expect(formatHorizonFile(horizon, 'pvsol').split('\r\n')).toContain('-90 30')
  })
})

describe('files as people save them', () => {
  test.each(
    Object.entries({
      'semicolons with decimal commas': '0;5,5\n90;30\n180;12,5\n270;8',
      'spaces with decimal commas': '0 5,5\n90 30\n180 12,5\n270 8',
      'quoted decimal commas': '"0","5,5"\n"90","30"\n"180","12,5"\n"270","8"',
      'a list with decimal commas': 'Horizont\n5,5\n30\n12,5\n8',
      'a byte order mark, CRLF and empty rows': `\ufeff${PAIRS.replaceAll('\n', '\r\n,\r\n\r\n')}`,
      'a title with a stray quote': `"Garage roof, 2027\n${PAIRS}`,
      'metadata and a total': `Latitude,45.1\n${PAIRS}\nTotal,56`,
      'empty columns': ';0;5.5;;\n;90;30;;\n;180;12.5;;\n;270;8;;',
      'elevation first': 'Höhe;Azimut\n5.5;0\n30;90\n12.5;180\n8;270',
      'an index column': ',azimuth,elevation\n0,0,5.5\n1,90,30\n2,180,12.5\n3,270,8',
      'a label column': '0 5.5 garden wall\n90 30 old oak\n180 12.5 roof\n270 8 hedge',
      'a units row': `Azimuth,Elevation\n-,deg\n${PAIRS}`,
      'degree signs and typographic minus': '−180° 5.5°\n−90° 30°\n0° 12.5°\n90° 8°',
      'scientific notation': '0.0e+00 5.5e+00\n9.0e+01 3.0e+01\n1.8e+02 1.25e+01\n2.7e+02 8e0',
    }),
  )('reads %s', (_name, text) => {
    expect(readCardinalElevations(text)).toEqual(CARDINAL_ELEVATIONS)
  })

  test('tells whole-number pairs from a list with decimal commas', () => {
    expect(readCardinalElevations('0,5\n90,3\n180,1\n270,8')).toEqual([5, 3, 1, 8])
    expect(readCardinalElevations('9,5\n12,3\n9,1\n4,8')).toEqual([9.5, 12.3, 9.1, 4.8])
  })

  test('reads the same horizon with any delimiter, decimal separator and line ending', () => {
    const styles = [';,', ';.', '\t,', '\t.', ' ,', ' .', ',.']
    const elevations = fc.array(fc.nat(900), { minLength: 24, maxLength: 24 })
    const titles = fc.constantFrom('', '\ufeff', 'Garage roof 2\n', 'Azimuth;Height\n')
    const lineEndings = fc.constantFrom('\n', '\r\n', '\r', '\n\n')
    fc.assert(
      fc.property(
        elevations,
        fc.constantFrom(...styles),
        titles,
        lineEndings,
        (tenths, [delimiter, point], title, lineEnding) => {
          const lines = tenths.map((tenth, index) =>
            [15 * index - 180, String(tenth / 10).replace('.', point)].join(delimiter),
          )
          const { horizon } = parseHorizonFile(title + lines.join(lineEnding))
          expect(tenths.map((_tenth, index) => Math.round(10 * horizon[15 * index]))).toEqual(
            tenths,
          )
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    )
  })
})

describe('interpolation', () => {
  test('joins the last point to the first across north', () => {
    expect(parseHorizonFile('10 20\n180 0\n350 10').horizon[0]).toBe(15)
  })

  test('leaves the sky behind a partial file unknown', () => {
    expect(readCardinalElevations('-120 10\n-60 10\n0 10\n60 10\n120 10')).toEqual([-5, 10, 10, 10])
  })

  test.each([
    ['clockwise', '0 0\n100 0\n100 40\n200 40\n200 0\n360 0'],
    ['anticlockwise', '360 0\n200 0\n200 40\n100 40\n100 0\n0 0'],
  ])('keeps the vertical edges of a wall traced %s', (_name, text) => {
    const { horizon } = parseHorizonFile(text)
    expect([99, 100, 200, 201].map((index) => horizon[index])).toEqual([0, 40, 40, 0])
  })

  test('never stores a measurement as unknown', () => {
    expect(readCardinalElevations('-5\n-20\n0\n0')).toEqual([-4.9, -4.9, 0, 0])
  })
})

describe('azimuth origin', () => {
  test.each([
    ['azimuths from 0 to 180', '0 5\n90 30\n180 10'],
    ['azimuths below 0 and above 180', '-90 5\n90 30\n270 10'],
    ['a comment that contradicts the azimuths', '# 0 = north\n-90 5\n90 30'],
  ])('is ambiguous for %s', (_name, text) => {
    expect(catchError(text).code).toBe('ambiguousOrigin')
  })

  test('follows azimuthOrigin', () => {
    const text = '0 5\n90 30\n180 10'
    expect(readCardinalElevations(text, { azimuthOrigin: 'north' })).toEqual([5, 30, 10, -5])
    expect(readCardinalElevations(text, { azimuthOrigin: 'south' })).toEqual([10, -5, 5, 30])
  })

  test('ignores azimuthOrigin for a list, which always starts in the north', () => {
    expect(readCardinalElevations('1\n2\n3\n4', { azimuthOrigin: 'south' })).toEqual([1, 2, 3, 4])
  })
})

describe('errors', () => {
  test.each([
    ['0;5\n90;3O\n270;8', { code: 'invalidNumber', lineNumber: 2, value: '3O' }],
    ['0;n/a\n90;30\n270;8', { code: 'invalidNumber', lineNumber: 1, value: 'n/a' }],
    ['about 0;5\n90;30\n270;8', { code: 'invalidNumber', lineNumber: 1, value: 'about 0' }],
    ['5\n#N/A\n8\n9', { code: 'invalidNumber', lineNumber: 2, value: '#N/A' }],
    ['5\ntree\n8\n9', { code: 'invalidNumber', lineNumber: 2, value: 'tree' }],
    ['0;5\n\n90;\n270;8', { code: 'missingValue', lineNumber: 3, value: '90;' }],
    ['A\tH_hor\tA_sun\n-90\t5\t1\n0\t\t2\n90\t8\t3', { code: 'missingValue', lineNumber: 3 }],
    ['5,,8,9', { code: 'missingValue', lineNumber: 1 }],
    ['0,5\n97,5,30\n270,8', { code: 'unexpectedColumns', lineNumber: 2, value: '97,5,30' }],
    ['1 0 5\n2 90 30\n3 270 8', { code: 'unexpectedColumns', lineNumber: 1 }],
    ['0 5\n270 95', { code: 'elevationOutOfRange', lineNumber: 2, value: '95' }],
    ['0 5\n400 9', { code: 'azimuthOutOfRange', lineNumber: 2, value: '400' }],
    ['30,5\n10,2\n20,7', { code: 'ambiguousComma', lineNumber: 1, value: '30,5' }],
    ['{"outputs": {', { code: 'invalidJson' }],
    ['{"outputs":{"horizon_profile":[{"A":0,"H_hor":null}]}}', { code: 'invalidJson' }],
    ['{"outputs":{"horizon_profile":[{"A":0,"H_hor":95}]}}', { code: 'invalidJson' }],
    ['PK\u0003\u0004\u0000', { code: 'notText' }],
    ['Azimuth;Height', { code: 'noData' }],
    ['', { code: 'noData' }],
  ])('names the cause for %j', (text, expectedError) => {
    expect(catchError(text)).toMatchObject(expectedError)
  })

  test('refuses more than 1 MB', () => {
    expect(catchError('10\n'.repeat(400_000)).code).toBe('tooLarge')
  })

  test('gives a valid horizon or a HorizonFileError for any text', () => {
    const unit = fc.constantFrom(...'0123456789.,;\t \n\n-"#a{')
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
        const result = catchError(text)
        if (result instanceof HorizonFileError) return
        expect(result.horizon.filter((value) => value >= -5 && value <= 90)).toHaveLength(360)
      }),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    )
  })
})

describe.each(Object.keys(HORIZON_FORMATS))('export for %s', (formatName) => {
  test('imports back unchanged', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(900), { minLength: 360, maxLength: 360 }), (tenths) => {
        const horizon = tenths.map((tenth) => tenth / 10)
        expect(parseHorizonFile(formatHorizonFile(horizon, formatName)).horizon).toEqual(horizon)
      }),
      { ...PROPERTY_OPTIONS, numRuns: 25 },
    )
  })

  test('writes unknown sky as 0', () => {
    const { horizon } = parseHorizonFile(formatHorizonFile(createUnknownHorizon(), formatName))
    expect(horizon).toEqual(createRange(360).map(() => 0))
  })
})
