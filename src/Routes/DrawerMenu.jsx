import { useDrawerStatus } from "@react-navigation/drawer";
import Crown from "lucide-react-native/icons/crown";
import Settings from "lucide-react-native/icons/settings";
import { Fragment } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../Components/Button";
import Divider from "../Components/Divider";
import StatusPill from "../Components/StatusPill";
import UserSummary from "../Components/UserSummary";
import { useRole, useTeam } from "../Config/team";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import { getCurrentPlan, PLANS } from "../Domain/plans";
import DrawerEntry from "./DrawerEntry";
import { menuGroups } from "./menuGroups";
import { navigationRef, openRoute } from "./navigation";
import { listRoutes } from "./routes";

const DrawerMenu = ({ navigation }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const team = useTeam();
    const routes = listRoutes(useRole());
    const isOpen = useDrawerStatus() === "open";
    const currentRouteName = isOpen && navigationRef.getCurrentRoute().name;

    const openEntry = name => {
        navigation.closeDrawer();
        // Returning to the tabs first keeps menu screens from piling up in the stack.
        navigationRef.navigate("Tabs", undefined, { pop: true });
        openRoute(name);
    };

    const renderEntries = ({ tone, icons }) =>
        Object.keys(icons)
            .flatMap(entryName =>
                routes.filter(({ name }) => name === entryName),
            )
            .map(({ name, MenuBadge }) => (
                <DrawerEntry
                    key={name}
                    label={name}
                    icon={icons[name]}
                    tone={tone}
                    badge={isOpen && MenuBadge && <MenuBadge />}
                    isCurrent={name === currentRouteName}
                    onPress={() => openEntry(name)}
                />
            ));

    return (
        <View role="navigation" aria-hidden={!isOpen} style={styles.menu}>
            <View
                style={[styles.header, { paddingTop: insets.top + spacing.lg }]}
            >
                <UserSummary
                    trailing={
                        <StatusPill
                            tone="inset"
                            label={PLANS[getCurrentPlan(team)].name}
                        />
                    }
                />
            </View>
            <ScrollView contentContainerStyle={styles.entries}>
                {menuGroups.map((group, index) => (
                    <Fragment key={group.tone}>
                        {index > 0 && <Divider style={styles.divider} />}
                        {renderEntries(group)}
                    </Fragment>
                ))}
            </ScrollView>
            <View
                style={[
                    styles.footer,
                    { paddingBottom: Math.max(insets.bottom, spacing.md) },
                ]}
            >
                <Button
                    isCompact
                    variant="tonal"
                    icon={Settings}
                    label="Settings"
                    onPress={() => openEntry("Settings")}
                    style={styles.footerButton}
                />
                <Button
                    isCompact
                    variant="tonal"
                    icon={Crown}
                    label="Plan"
                    onPress={() => openEntry("Plan")}
                    style={styles.footerButton}
                />
            </View>
        </View>
    );
};

export default DrawerMenu;

const useStyles = createThemedStyles(({ colors }) => ({
    menu: { flex: 1, backgroundColor: colors.surface },
    header: {
        paddingHorizontal: spacing.xl,
        paddingBottom: spacing.lg,
        borderBottomRightRadius: radii.sheet,
        backgroundColor: colors.header,
    },
    entries: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    divider: { marginHorizontal: spacing.sm },
    footer: {
        flexDirection: "row",
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingTop: spacing.sm,
    },
    footerButton: { flex: 1 },
}));
