import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, renderHook } from "@testing-library/react-native";
import { View } from "react-native";
import { buildMembership } from "../../../test/factories/session";
import { TeamContext } from "../../Config/team";
import { navigationRef } from "../../Routes/navigation";
import { usePaidPlanCheck } from "./usePaidPlanCheck";

const Stack = createNativeStackNavigator();

function checkExport(team) {
    const wrapper = ({ children }) => (
        <TeamContext value={{ membership: buildMembership({ team }) }}>
            {children}
            <NavigationContainer ref={navigationRef}>
                <Stack.Navigator>
                    <Stack.Screen name="Export" component={View} />
                    <Stack.Screen name="Plan" component={View} />
                </Stack.Navigator>
            </NavigationContainer>
        </TeamContext>
    );
    const { result } = renderHook(usePaidPlanCheck, { wrapper });
    let isAllowed;
    act(() => {
        isAllowed = result.current("export");
    });
    return { isAllowed, route: navigationRef.getCurrentRoute() };
}

test("a paid plan is allowed", () => {
    expect(checkExport({ plan: "basic" })).toMatchObject({
        isAllowed: true,
        route: { name: "Export" },
    });
});

test.each([
    { plan: "free" },
    { plan: "pro", planExpiresAt: "2020-01-01T00:00:00Z" },
])("%j opens Plan with the reason", team => {
    expect(checkExport(team)).toMatchObject({
        isAllowed: false,
        route: {
            name: "Plan",
            params: { reason: expect.stringContaining("export") },
        },
    });
});
