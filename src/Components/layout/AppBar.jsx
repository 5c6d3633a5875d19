import { DrawerActions, useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Menu from "lucide-react-native/icons/menu";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/tokens";
import AppText from "../AppText";
import IconButton from "../IconButton";

const NAVIGATION_BUTTONS = {
    menu: { icon: Menu, label: "Open menu" },
    back: { icon: ArrowLeft, label: "Back" },
    close: { icon: X, label: "Close" },
};

/** `navigationButton` is "menu", "back", "close" or "none". */
const AppBar = ({ title, navigationButton, actions }) => {
    const navigation = useNavigation();
    const buttonProps = NAVIGATION_BUTTONS[navigationButton];

    const handlePress = () =>
        navigationButton === "menu"
            ? navigation.dispatch(DrawerActions.openDrawer())
            : navigation.goBack();

    return (
        <View style={styles.bar}>
            {buttonProps && (
                <IconButton {...buttonProps} onPress={handlePress} />
            )}
            <AppText
                role="heading"
                variant="title"
                color="onPrimary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={[styles.title, !buttonProps && styles.leadingTitle]}
            >
                {title}
            </AppText>
            {actions}
        </View>
    );
};

export default AppBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: 52,
        paddingHorizontal: 6,
    },
    title: { flex: 1, marginLeft: spacing.xs },
    leadingTitle: { marginLeft: spacing.md },
});
