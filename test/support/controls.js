import { act, fireEvent, screen } from '@testing-library/react-native'

/** Waits for the control, presses it, and lets the promises that the press starts settle. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}
