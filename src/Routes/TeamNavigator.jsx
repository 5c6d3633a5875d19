import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createDrawerNavigator } from "@react-navigation/drawer";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useWindowDimensions } from "react-native";
import { useRole } from "../Config/team";
import { MIN_TOUCH_SIZE } from "../Config/tokens";
import { useNotifications } from "../Notifications/hooks";
import { useSessionStore } from "../stores/sessionStore";
import { useSyncTriggers } from "../Sync/useSyncTriggers";
import DrawerMenu from "./DrawerMenu";
import { TAB_NAMES } from "./navigation";
import { listRoutes } from "./routes";
import TabBar from "./TabBar";

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const MAX_DRAWER_WIDTH = 312;

const DRAWER_OPTIONS = {
    ...SCREEN_OPTIONS,
    drawerType: "front",
    // A swipe from the edge means "back" on both platforms.
    swipeEdgeWidth: 0,
};

const renderTabBar = props => <TabBar {...props} />;
const renderDrawerMenu = props => <DrawerMenu {...props} />;

const TabNavigator = () => {
    const routes = listRoutes(useRole());
    return (
        <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
            {TAB_NAMES.flatMap(tabName =>
                routes.filter(({ name }) => name === tabName),
            ).map(({ name, component }) => (
                <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
    );
};

function renderStackScreens(role) {
    return listRoutes(role)
        .filter(({ name }) => !TAB_NAMES.includes(name))
        .map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
        ));
}

const ManagerStack = () => {
    const isOnboarding = useSessionStore(state => state.isOnboarding);
    useNotifications();
    return (
        <Stack.Navigator
            initialRouteName={isOnboarding ? "Onboarding" : "Tabs"}
            screenOptions={SCREEN_OPTIONS}
        >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {renderStackScreens(useRole())}
        </Stack.Navigator>
    );
};

const TeamNavigator = () => {
    const role = useRole();
    const { width } = useWindowDimensions();
    useSyncTriggers();

    if (role === "packer") {
        return (
            <Stack.Navigator
                initialRouteName="PackerHome"
                screenOptions={SCREEN_OPTIONS}
            >
                {renderStackScreens(role)}
            </Stack.Navigator>
        );
    }
    const drawerStyle = {
        // Leaves a strip of the screen to tap for closing.
        width: Math.min(MAX_DRAWER_WIDTH, width - MIN_TOUCH_SIZE),
        borderTopRightRadius: 0,
        borderBottomRightRadius: 0,
    };
    return (
        <Drawer.Navigator
            drawerContent={renderDrawerMenu}
            screenOptions={{ ...DRAWER_OPTIONS, drawerStyle }}
        >
            <Drawer.Screen name="Main" component={ManagerStack} />
        </Drawer.Navigator>
    );
};

export default TeamNavigator;
