// Adds two React Native APIs that react-native-web omits.
const ReactNative = require("react-native");

const { State } = ReactNative.TextInput;
ReactNative.requireNativeComponent = () => ReactNative.View;
State.currentlyFocusedInput = () => State.currentlyFocusedField();

// A browser has no back button to handle, and react-native-web logs an error for each listener.
ReactNative.BackHandler.addEventListener = () => ({ remove() {} });
