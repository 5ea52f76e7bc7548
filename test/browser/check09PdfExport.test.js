import { printColors } from '../../components/theme'
import { readPdfPages } from './support/pdfPages'
import { openSimulatedPhone } from './support/simulatedPhone'

test('Acceptance check 9: page 2 of the PDF contains the sky diagram and both photos', async () => {
  const phone = await openSimulatedPhone({ hasDemoSites: true, photoCount: 2 })
  try {
    await phone.tap('Garage roof')
    await phone.tap('Export report')
    const { name, bytes } = await phone.receiveFile('Share PDF')
    const pages = readPdfPages(bytes)

    expect(name).toBe('Garage roof.pdf')
    expect(pages.map((page) => page.images.length)).toEqual([0, 2])
    expect(pages[0].text).toContain('kWh a year')
    expect(pages[1].text).toMatch(/N ?E ?S ?W/)
    expect(pages[1].strokeColors).toEqual(
      expect.arrayContaining([printColors.juneArc, printColors.blocked]),
    )
    expect(phone.errors).toEqual([])
  } finally {
    await phone.close()
  }
})
