import { createPolarProjection } from '../../../utils/drawing/polarProjection'

const STEP_DEG = 10

/** Drags a finger clockwise across the sky editor, at one elevation. */
export async function drawOnSkyEditor({ page }, { fromAzimuthDeg, toAzimuthDeg, elevationDeg }) {
  const box = await page.getByTestId('sky-editor').boundingBox()
  const projection = createPolarProjection({ size: box.width, hasLabels: true })
  for (let azimuthDeg = fromAzimuthDeg; azimuthDeg <= toAzimuthDeg; azimuthDeg += STEP_DEG) {
    const { x, y } = projection.projectDirection({ azimuthDeg, elevationDeg })
    await page.mouse.move(box.x + x, box.y + y)
    if (azimuthDeg === fromAzimuthDeg) await page.mouse.down()
  }
  await page.mouse.up()
}
