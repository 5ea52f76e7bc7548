import { setUpTests } from 'react-native-reanimated'

// The setup that each of these user interface libraries documents for Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
setUpTests()
