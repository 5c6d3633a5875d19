import { View } from "react-native";
import AppText from "../Components/AppText";
import Icon from "../Components/Icon";
import Touchable from "../Components/Touchable";
import { createThemedStyles } from "../Config/theme";
import { spacing } from "../Config/tokens";
import { routeIcons } from "./menuGroups";

const TabBar = ({ state, navigation, insets }) => {
    const styles = useStyles();

    const openTab = ({ key, name, params }) => {
        // On the open tab, this event scrolls back to the top.
        navigation.emit({ type: "tabPress", target: key });
        navigation.navigate(name, params);
    };

    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                { paddingBottom: Math.max(insets.bottom, spacing.xs) },
            ]}
        >
            {state.routes.map((route, index) => {
                const { name } = route;
                const isSelected = index === state.index;
                const color = isSelected ? "link" : "textSecondary";
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => openTab(route)}
                        style={styles.tab}
                    >
                        <View
                            style={[
                                styles.indicator,
                                isSelected && styles.selectedIndicator,
                            ]}
                        >
                            <Icon
                                icon={routeIcons[name]}
                                color={color}
                                size={22}
                            />
                        </View>
                        <AppText
                            variant="micro"
                            weight={isSelected ? "semiBold" : "medium"}
                            color={color}
                            maxFontSizeMultiplier={1.15}
                        >
                            {name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

export default TabBar;

const useStyles = createThemedStyles(({ colors }) => ({
    bar: {
        flexDirection: "row",
        paddingTop: 6,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: "center", gap: spacing.xxs },
    indicator: {
        alignItems: "center",
        justifyContent: "center",
        width: 56,
        height: 30,
        borderRadius: 15,
        overflow: "hidden",
    },
    selectedIndicator: { backgroundColor: colors.infoTint },
}));
