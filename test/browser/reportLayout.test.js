import { openSimulatedPhone } from './support/simulatedPhone'

let phone

afterEach(() => phone.close())

async function readSliderTop() {
  const { y } = await phone.find(phone.translate('general.tilt')).boundingBox()
  return y
}

test.each(['en', 'pl'])(
  'a fifth digit of the yearly energy does not move the sliders on a small phone in %s',
  async (language) => {
    const viewport = { width: 360, height: 640 }
    phone = await openSimulatedPhone({
      language,
      viewport,
      hasDemoSites: true,
      hasReducedMotion: true,
    })
    const readEnergy = async () =>
      (await phone.page.getByTestId('yearly-kwh').innerText()).replace(/\D/g, '')
    await phone.tap('Garage roof')
    expect(await readEnergy()).toHaveLength(4)
    const initialTop = await readSliderTop()

    await phone.tap(phone.translate('report.clearSky'))
    await phone.waitForText(phone.translate('report.clearSkyCaption'))

    expect(await readEnergy()).toHaveLength(5)
    expect(Math.abs((await readSliderTop()) - initialTop)).toBeLessThan(5)
  },
)
