import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import { StyleSheet, View } from "react-native";
import Wordmark from "../../Components/artwork/Wordmark";
import EmptyState from "../../Components/EmptyState";
import IconButton from "../../Components/IconButton";
import HeroLayout from "../../Components/layout/HeroLayout";
import { useSheet } from "../../Components/sheets/useSheet";
import AccountSheet from "../settings/AccountSheet";

/** The frame for a signed-in user who cannot open a team. It takes EmptyState's props. */
const NoAccessLayout = ({ children, ...emptyStateProps }) => {
    const accountSheet = useSheet();
    return (
        <HeroLayout
            sheetColor="background"
            hero={
                <View style={styles.hero}>
                    <Wordmark />
                    <IconButton
                        icon={CircleUserRound}
                        label="Account"
                        onPress={accountSheet.open}
                    />
                </View>
            }
        >
            <EmptyState {...emptyStateProps} />
            {children}
            <AccountSheet {...accountSheet.props} />
        </HeroLayout>
    );
};

export default NoAccessLayout;

const styles = StyleSheet.create({
    hero: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
});
