import { configure } from '@testing-library/react-native'
import { setUpTests } from 'react-native-reanimated'

// The setup that each of these user interface libraries documents for Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
setUpTests()

// A screen's modules are transformed when it first opens, which takes seconds without a cache.
configure({ asyncUtilTimeout: 15_000 })
