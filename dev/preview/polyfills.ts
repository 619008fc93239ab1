// Supplies the React Native behaviour that the app relies on and react-native-web lacks.
import { BackHandler, TextInput } from 'react-native';

// Equal to the max-width of #root in preview.css.
const MAX_WINDOW_WIDTH = 430;

// @gorhom/bottom-sheet calls this function when an input loses focus.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

// Dimensions reads this width, which on a desktop exceeds the width of the app.
Object.defineProperty(window.visualViewport, 'width', {
  get: () => Math.min(window.innerWidth, MAX_WINDOW_WIDTH),
});
