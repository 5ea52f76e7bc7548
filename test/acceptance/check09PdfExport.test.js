import { pressControl } from '../support/controls'
import { renderExport, waitForSharedFile } from '../support/exportScreens'

// test/browser/check09PdfExport.test.js prints this HTML to a real PDF and inspects its pages.
test('Acceptance check 9: page 2 of the PDF contains the sky diagram and both photos', async () => {
  const { services } = await renderExport({ photoCount: 2 })

  await pressControl('Share PDF')

  expect(await waitForSharedFile(services)).toMatchObject({ name: 'Garage roof.pdf', type: 'pdf' })
  const pages = services.print.documents[0].html.split('<section>').slice(1)
  expect(pages.map((page) => page.split('src="data:image/jpeg;base64,').length - 1)).toEqual([0, 2])
  expect(pages.map((page) => page.includes('<radialGradient'))).toEqual([false, true])
})
