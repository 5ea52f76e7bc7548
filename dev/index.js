import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'

// Each branch loads its own modules: some device modules throw on import in a browser, and the
// simulator needs a DOM.
registerRootComponent(
  Platform.OS === 'web'
    ? require('./simulator/BrowserRoot').default
    : require('./PhoneRoot').default,
)
