import { createNativeStackNavigator } from "@react-navigation/native-stack";
import CodeEntryScreen from "../Screens/signIn/CodeEntryScreen";
import SignInScreen from "../Screens/signIn/SignInScreen";

const Stack = createNativeStackNavigator();

const SignInNavigator = () => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
);

export default SignInNavigator;
